import { formatMoney, type Totals } from '@tidecall/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { FieldNote } from './field-note';
import { Row } from './layout';
import { Slab } from './slab';
import { Text } from './text';

interface Props {
  totals: Totals;
  gstLabel?: string;
  totalLabel?: string;
  note?: string;
}

export function Sums({
  totals,
  gstLabel = 'Estimated GST',
  totalLabel = 'Estimated total',
  note,
}: Props): ReactNode {
  return (
    <Slab style={styles.slab}>
      <Row accessible spread>
        <Text colour="muted">Subtotal</Text>
        <Text>{formatMoney(totals.subtotal)}</Text>
      </Row>
      <Row accessible spread>
        <Text colour="muted">{gstLabel}</Text>
        <Text>{formatMoney(totals.gst)}</Text>
      </Row>
      <Row accessible spread>
        <Text variant="lead">{totalLabel}</Text>
        <Text variant="price" colour="brand">
          {formatMoney(totals.total)}
        </Text>
      </Row>
      <FieldNote hint={note} />
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { gap: SPACE.s },
});
