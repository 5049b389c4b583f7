import type { Listing } from '@tidecall/domain/schemas/listings';
import { UNIT_WORDS } from '@tidecall/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { SpeciesTile } from '@/components/species-tile';
import { Text } from '@/components/text';
import type { Colour } from '@/constants/theme';
import { useWidthOf } from '@/hooks/use-width';

interface Props {
  of: Pick<Listing, 'species' | 'category' | 'unit'>;
  qty: number;
  colour?: Colour;
  details: readonly string[];
}

/** A species and its one number, large enough to read on deck. */
export function HaulRow({ of, qty, colour, details }: Props): ReactNode {
  const roomy = useWidthOf('phone');
  return (
    <Row gap="m">
      <SpeciesTile of={of} />
      <Column fill>
        <Text variant="lead">{of.species}</Text>
        {details.map((detail, place) => (
          <Text key={place} colour="muted">
            {detail}
          </Text>
        ))}
      </Column>
      <Text
        variant={roomy ? 'hero' : 'title'}
        colour={colour}
        maxFontSizeMultiplier={1.2}
        style={styles.qty}
      >
        {qty}
        <Text
          variant="lead"
          colour={colour}
        >{` ${UNIT_WORDS[of.unit][qty === 1 ? 'one' : 'many']}`}</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ qty: { maxWidth: '40%', textAlign: 'right' } });
