import { deliveryBar, deliveryState, isEmptyHanded } from '@tidecall/domain/delivery-rules';
import { formatMoney } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Order } from '@tidecall/domain/schemas/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { Heading, Text } from '@/components/text';
import { dueWords } from '@/features/invoices/invoice-words';
import { statusWords } from '@/features/orders/order-words';
import { useToday } from '@/hooks/use-clock';
import { lineDetails, lineWords } from '../../stop-words';
import { UndoDeliveryButton } from './undo-delivery-button';

/** An order with nothing to weigh: it is delivered already, or cannot be yet. */
export function RestingSlab({ order, invoice }: { order: Order; invoice?: Invoice }): ReactNode {
  const today = useToday();
  const state = deliveryState(order);
  return (
    <Slab>
      <Row spread>
        <Heading>{`Order ${order.number}`}</Heading>
        <Tag {...statusWords(order)} />
      </Row>
      {order.lines.map((line) => (
        <SpeciesRow
          key={line.id}
          of={line}
          details={lineDetails(line)}
          trailing={
            line.deliveredQty === null ? (
              <Tag {...lineWords(line)} />
            ) : (
              <Text variant="price">{formatQty(line.deliveredQty, line.unit)}</Text>
            )
          }
        />
      ))}
      {state === 'waiting' && <Banner icon="boat-outline" message={deliveryBar(order) ?? ''} />}
      {invoice && (
        <Fact
          icon="receipt-outline"
          label={dueWords(invoice, today)}
          value={`${invoice.number} · ${formatMoney(invoice.total)}`}
          onPress={() => router.navigate(`/invoice/${invoice.id}`)}
        />
      )}
      {state === 'uninvoiced' && (
        <>
          <Text colour="muted">
            {isEmptyHanded(order)
              ? 'Nothing was delivered, so there is no invoice.'
              : 'Its invoice was voided.'}
          </Text>
          <Button
            kind="secondary"
            label="Enter the delivery again"
            onPress={() => router.setParams({ again: order.id })}
          />
          <UndoDeliveryButton order={order} />
        </>
      )}
    </Slab>
  );
}
