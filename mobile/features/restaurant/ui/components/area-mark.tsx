import { AREA_NAMES } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useOwnRestaurant } from '../../hooks/use-own-restaurant';

export function AreaMark(): ReactNode {
  const restaurant = useOwnRestaurant().currentData;
  if (!restaurant) return null;
  return (
    <Row gap="xs">
      <Icon name="location-outline" size={15} colour="muted" />
      <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.2}>
        {AREA_NAMES[restaurant.area]}
      </Text>
    </Row>
  );
}
