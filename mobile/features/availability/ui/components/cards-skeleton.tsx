import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Bone, Skeleton } from '@/components/skeleton';
import { TallSlab } from '@/components/slab';
import { SPACE, TARGET } from '@/constants/theme';
import { useCardColumns } from '../../hooks/use-card-columns';
import { CARD_PICTURE_HEIGHT } from './listing-card';

function CardBones(): ReactNode {
  return (
    <Column fill gap="s">
      <Bone height={CARD_PICTURE_HEIGHT} />
      <Bone width="65%" height={16} />
      <Bone width="90%" />
      <Bone width="55%" />
      <Row spread>
        <Bone width="45%" height={20} />
        <Bone width={TARGET} height={TARGET} />
      </Row>
    </Column>
  );
}

export function CardsSkeleton(): ReactNode {
  const columns = useCardColumns();
  return (
    <TallSlab>
      <Skeleton style={styles.skeleton}>
        <Row>
          {[64, 88, 100].map((width) => (
            <Bone key={width} width={width} height={38} />
          ))}
        </Row>
        {[1, 2].map((row) => (
          <Row key={row} gap="m">
            {Array.from({ length: columns }, (_, column) => (
              <CardBones key={column} />
            ))}
          </Row>
        ))}
      </Skeleton>
    </TallSlab>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACE.l, gap: SPACE.l },
});
