import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { asSentence } from '@tidecall/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { stopPath } from '@/features/deliveries/stop-path';
import { UndoDeliveryButton } from '@/features/deliveries/ui/components/undo-delivery-button';
import { useOrder } from '@/features/orders/hooks/use-order';
import { OutcomeSlab } from './outcome-slab';

export function VoidSlab({
  invoice,
  byOperator,
}: {
  invoice: Invoice;
  byOperator: boolean;
}): ReactNode {
  const { id, orderId, restaurantId, deliveryDate: day, voidReason } = invoice;
  const order = useOrder(orderId).currentData;
  const { invoiceId: nextId, invoiceNumber: nextNumber } = order ?? {};
  return (
    <OutcomeSlab
      tone="quiet"
      icon="close-circle-outline"
      title="Nothing is owed on it"
      message={`Reason: ${asSentence(voidReason ?? '')}`}
    >
      {nextNumber && nextId !== id ? (
        <Fact
          icon="receipt-outline"
          label="Replaced by"
          value={nextNumber}
          onPress={() => router.push(`/invoice/${nextId}`)}
        />
      ) : (
        byOperator && (
          <>
            <Button
              label="Enter the delivery again"
              onPress={() => router.navigate(stopPath({ day, restaurantId }, orderId))}
            />
            {order?.status === 'delivered' && <UndoDeliveryButton order={order} />}
          </>
        )
      )}
    </OutcomeSlab>
  );
}
