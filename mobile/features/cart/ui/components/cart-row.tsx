import { formatMoney, formatUnitPrice } from '@tidecall/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { SpeciesRow } from '@/components/species-tile';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { SPACE } from '@/constants/theme';
import { useStoreDispatch } from '@/store/hooks';
import { linePut, linesRemoved } from '../../cart-slice';
import { fixFor, type ReviewedLine } from '../../review-cart';

export function CartRow({
  reviewed,
  refusal,
}: {
  reviewed: ReviewedLine;
  refusal?: string;
}): ReactNode {
  const dispatch = useStoreDispatch();
  const { line, listing, amount, fault } = reviewed;
  const remove = (): unknown => dispatch(linesRemoved([listing.id]));
  const { label, line: fixed } = fixFor(reviewed);

  return (
    <Column gap="s">
      <Touch role="link" onPress={() => router.navigate(`/listing/${listing.id}`)}>
        <SpeciesRow
          of={listing}
          details={[listing.form, formatUnitPrice(listing.pricePerUnit, listing.unit)]}
          trailing={<Text variant="strong">{formatMoney(amount)}</Text>}
        />
      </Touch>
      <Row style={styles.controls}>
        <Stepper
          label={listing.species}
          unit={listing.unit}
          step={listing.increment}
          text={line.quantity}
          onChangeText={(quantity) => dispatch(linePut({ ...line, quantity }))}
          invalid={fault?.kind === 'step' || fault?.kind === 'stock'}
          style={styles.stepper}
        />
        <IconButton label={`Remove ${listing.species}`} icon="trash-outline" onPress={remove} />
      </Row>
      {fault ? (
        <Banner
          tone={fixed ? 'warning' : 'bad'}
          message={fault.message}
          action={{ label, onPress: fixed ? () => dispatch(linePut(fixed)) : remove }}
        />
      ) : (
        refusal !== undefined && <Banner message={refusal} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', marginLeft: 80, marginRight: -SPACE.m },
  stepper: { width: 188, flexShrink: 1 },
});
