import type { ReactNode } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Column, Row } from './layout';
import { Slab } from './slab';

/** A grey block where something is about to be. */
export function Bone({
  width = '100%',
  height = 12,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  const borderRadius = Math.min(RADIUS.well, height / 3);
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().well }} />;
}

export function Skeleton(props: ViewProps): ReactNode {
  return <Column gap="s" accessible role="progressbar" aria-label="Loading" {...props} />;
}

/** The shape of most screens: slabs, each with this many rows of a tile and two lines. */
export function RowsSkeleton({
  slabs,
  lead,
}: {
  slabs: readonly number[];
  lead?: ReactNode;
}): ReactNode {
  return (
    <Skeleton>
      {slabs.map((rows, slab) => (
        <Slab key={slab}>
          {slab === 0 && lead}
          {Array.from({ length: rows }, (_, row) => (
            <Row key={row} gap="m">
              <Bone width={68} height={56} />
              <Column fill gap="s">
                <Bone width="55%" height={14} />
                <Bone width="35%" />
              </Column>
            </Row>
          ))}
        </Slab>
      ))}
    </Skeleton>
  );
}
