import { speciesPicture } from '@tidecall/domain/pictures/species-picture';
import type { Category } from '@tidecall/domain/species';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Drawing } from './drawing';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props extends Pick<ViewProps, 'style'> {
  of: { species: string; category: Category };
  small?: boolean;
}

/** A species on its category's tint, thumbnail-sized unless styled otherwise. */
export function SpeciesTile({ of, small, style }: Props): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        small && styles.small,
        { backgroundColor: usePalette()[of.category] },
        style,
      ]}
    >
      <Drawing picture={speciesPicture(of.species, of.category)} />
    </View>
  );
}

interface RowProps extends Pick<Props, 'of'> {
  /** Small grey lines under the name. */
  details?: readonly string[];
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The row that stands for a listing anywhere: its picture, its name, and what matters here. */
export function SpeciesRow({ of, details, children, trailing }: RowProps): ReactNode {
  return (
    <Row gap="m">
      <SpeciesTile of={of} />
      <Column fill>
        <Text variant="strong">{of.species}</Text>
        {details?.map((detail, index) => (
          <Text key={index} variant="caption" colour="muted">
            {detail}
          </Text>
        ))}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 68, height: 56, padding: SPACE.xs / 2, borderRadius: RADIUS.control },
  small: { width: 52, height: 42, borderRadius: RADIUS.chip },
});
