import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { formatDate, formatDay } from '@tidecall/domain/time-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { correctionWords } from '../../invoice-words';

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactNode {
  const { seller } = invoice;
  return (
    <Slab>
      <Fact
        icon="cube-outline"
        label={`For order ${invoice.orderNumber}`}
        value={`Delivery ${formatDay(invoice.deliveryDate)}`}
        onPress={() => router.navigate(`/order/${invoice.orderId}`)}
      />
      <Fact
        icon="restaurant-outline"
        label={`Billed on ${formatDate(invoice.issueDate)} to`}
        value={invoice.buyer.name}
      />
      <Fact
        icon="storefront-outline"
        label={seller.gstNumber ? `Seller · GST no. ${seller.gstNumber}` : 'Seller'}
        value={seller.name}
      />
      {invoice.corrections.map(correctionWords).map(({ title, message }, place) => (
        <Fact key={place} icon="arrow-undo-outline" label={title} value={message} />
      ))}
    </Slab>
  );
}
