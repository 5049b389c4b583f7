import { isEmptyHanded } from '@tidecall/domain/delivery-rules';
import { isAnswered } from '@tidecall/domain/order-states';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { useToday } from '@/hooks/use-clock';
import { isCharged } from '../../order-words';

function whyNoCharge(order: Order): string {
  if (order.status !== 'delivered') return 'Nothing will be delivered or charged.';
  return isEmptyHanded(order)
    ? 'Nothing was delivered or charged.'
    : 'Its invoice was voided. If a new one is issued, it will show here.';
}

/** What the order's state means for the kitchen, where its lines cannot say. */
export function OrderNote({ order }: { order: Order }): ReactNode {
  const today = useToday();
  if (!isCharged(order)) {
    return <Banner tone="quiet" icon="close-circle-outline" message={whyNoCharge(order)} />;
  }
  if (order.status === 'submitted' || isAnswered(order.lines)) return null;
  if (today >= order.deliveryDate) {
    return (
      <Banner message="The harvester has not answered, so what is not confirmed may not come." />
    );
  }
  return (
    <Banner tone="brand" icon="boat-outline" message="Waiting for the harvester to confirm." />
  );
}
