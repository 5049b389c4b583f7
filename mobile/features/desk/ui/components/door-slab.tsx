import type { SceneName } from '@tidecall/domain/pictures/scenes';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SceneDrawing } from '@/components/scene';
import { TouchSlab } from '@/components/slab';
import { Text } from '@/components/text';
import { useWidthOf } from '@/hooks/use-width';

interface Props {
  to: Href;
  picture: SceneName;
  name: string;
  detail: string;
  /** How things stand there, once that is known. */
  tally?: string;
  badge?: number;
}

export function DoorSlab({ to, picture, name, detail, tally, badge = 0 }: Props): ReactNode {
  return (
    <TouchSlab onPress={() => router.navigate(to)}>
      <Row gap="l">
        <SceneDrawing picture={picture} size={useWidthOf('tablet') ? 104 : 68} />
        <Column fill>
          <Row>
            <Text variant="lead">{name}</Text>
            <Badge count={badge} />
          </Row>
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
          {tally !== undefined && (
            <Text variant="label" colour="brand">
              {tally}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" colour="muted" />
      </Row>
    </TouchSlab>
  );
}
