import { formatMoney, lineAmount } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { ListingLine } from '@tidecall/domain/schemas/desk';
import type { Unit } from '@tidecall/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FirstFew } from '@/components/first-few';
import { Column } from '@/components/layout';
import { NameRow } from '@/components/name-row';
import { RowLink } from '@/components/row-link';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';

function stateOf({ deliveredQty, confirmedQty, shortfall }: ListingLine): string {
  if (shortfall === 'withdrawn') return 'withdrawn';
  if (deliveredQty !== null) return 'delivered';
  return confirmedQty === null ? 'ordered' : 'confirmed';
}

function ShareRow({ line, unit }: { line: ListingLine; unit: Unit }): ReactNode {
  const qty = line.deliveredQty ?? line.confirmedQty ?? line.requestedQty;
  const asked = formatQty(line.requestedQty, unit);
  return (
    <RowLink to={`/order/${line.orderId}`}>
      <NameRow
        name={line.restaurantName}
        details={[`Order ${line.orderNumber} · ${formatMoney(lineAmount(qty, line.unitPrice))}`]}
        trailing={
          <Column style={styles.figure}>
            <Text variant="lead" colour={line.shortfall ? 'warning' : 'text'}>
              {qty === line.requestedQty ? asked : `${qty} of ${asked}`}
            </Text>
            <Text variant="caption" colour="muted">
              {stateOf(line)}
            </Text>
          </Column>
        }
      />
    </RowLink>
  );
}

/** Each restaurant's share of a listing, and so of its request. */
export function SharesSlab({ lines, unit }: { lines: ListingLine[]; unit: Unit }): ReactNode {
  return (
    <Slab>
      <Column>
        <Heading>Who ordered what</Heading>
        <Text variant="caption" colour="muted">
          {lines.length > 0 ? 'Filled in this order: first come, first served.' : 'No orders.'}
        </Text>
      </Column>
      <FirstFew items={lines} count={12}>
        {(line) => <ShareRow key={line.id} line={line} unit={unit} />}
      </FirstFew>
    </Slab>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
