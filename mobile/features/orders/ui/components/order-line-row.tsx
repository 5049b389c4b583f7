import { SHORTFALL_REASONS } from '@tidecall/domain/allocation';
import { formatMoney, formatUnitPrice } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Column } from '@/components/layout';
import { Meter } from '@/components/meter';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { CardLink } from '@/features/traceability/ui/components/card-link';
import { expectedAmount, expectedQty } from '../../order-words';

function progressWords({ requestedQty, confirmedQty, deliveredQty, unit }: OrderLine): string {
  const asked = formatQty(requestedQty, unit);
  if (deliveredQty === requestedQty) return `${asked} delivered`;
  if (deliveredQty !== null) return `${formatQty(deliveredQty, unit)} delivered, ${asked} ordered`;
  return confirmedQty === null ? `${asked} ordered` : `${confirmedQty} of ${asked} confirmed`;
}

export function OrderLineRow({ order, line }: { order: Order; line: OrderLine }): ReactNode {
  const hasCatch = order.status !== 'cancelled' && expectedQty(line) > 0;
  return (
    <Column gap="m">
      <SpeciesRow
        of={line}
        details={[
          `${formatUnitPrice(line.unitPrice, line.unit)} · ${line.form}`,
          line.harvesterName,
        ]}
        trailing={<Text variant="strong">{formatMoney(expectedAmount(line))}</Text>}
      >
        <Text variant="label" colour={line.shortfall ? 'warning' : 'text'}>
          {progressWords(line)}
        </Text>
        {line.shortfall && <Meter part={line.confirmedQty ?? 0} whole={line.requestedQty} />}
      </SpeciesRow>
      {line.shortfall && (
        <Banner icon="information-circle-outline" message={SHORTFALL_REASONS[line.shortfall]} />
      )}
      {hasCatch && <CardLink line={line} restaurantId={order.restaurantId} />}
    </Column>
  );
}
