import { totalsOf } from '@tidecall/domain/money';
import type { Order } from '@tidecall/domain/schemas/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Sums } from '@/components/sums';
import { expectedAmount, isCharged } from '../../order-words';
import { Estimate } from './estimate';

/** An estimate until the order is invoiced, and then what was billed. */
export function OrderTotals({ order }: { order: Order }): ReactNode {
  const { invoiceId, invoiceNumber, gstPercent } = order;
  const amounts = order.lines.map(expectedAmount);
  if (!isCharged(order)) return null;
  if (invoiceNumber === null || gstPercent === null) return <Estimate orders={[amounts]} />;
  return (
    <>
      <Sums
        totals={totalsOf(amounts, gstPercent)}
        gstLabel={`GST ${gstPercent}%`}
        totalLabel="Total"
      />
      <Slab>
        <Fact
          icon="receipt-outline"
          label="Invoice"
          value={invoiceNumber}
          onPress={() => router.navigate(`/invoice/${invoiceId}`)}
        />
      </Slab>
    </>
  );
}
