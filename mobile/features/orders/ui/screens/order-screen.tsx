import type { Order } from '@tidecall/domain/schemas/orders';
import { formatDay } from '@tidecall/domain/time-words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Tag } from '@/components/tag';
import { Timeline } from '@/components/timeline';
import { useSeen } from '@/features/notices/hooks/use-news';
import { useRestaurantQuery } from '@/features/restaurant/restaurant-api';
import { DeliverTo } from '@/features/restaurant/ui/components/deliver-to';
import { copy } from '@/services/clipboard';
import { useOrder } from '../../hooks/use-order';
import { statusWords, stepsOf } from '../../order-words';
import { useOrderQuery } from '../../orders-api';
import { CancelSlab } from '../components/cancel-slab';
import { OrderLineRow } from '../components/order-line-row';
import { OrderNote } from '../components/order-note';
import { OrderTotals } from '../components/order-totals';

/** Another order from the same checkout. */
function PlacedWith({ id }: { id: string }): ReactNode {
  const order = useOrderQuery(id).data;
  if (!order) return null;
  return (
    <Fact
      icon="cube-outline"
      label={`Also placed: order ${order.number}`}
      value={`Delivery ${formatDay(order.deliveryDate)}`}
      onPress={() => router.push(`/order/${id}`)}
    />
  );
}

function OrderDetails({
  order,
  placedWith,
  onRefresh,
}: {
  order: Order;
  placedWith?: string;
  onRefresh: () => unknown;
}): ReactNode {
  const restaurant = useRestaurantQuery(order.restaurantId).data;
  const number = String(order.number);
  const aside = (
    <>
      <DeliverTo restaurant={restaurant} />
      <OrderTotals order={order} />
      <CancelSlab order={order} />
    </>
  );
  return (
    <Slabs aside={aside} onRefresh={onRefresh}>
      <Slab>
        <OrderNote order={order} />
        {order.lines.map((line) => (
          <OrderLineRow key={line.id} order={order} line={line} />
        ))}
      </Slab>
      <Slab>
        <Fact
          icon="pricetag-outline"
          label={`Order number for ${order.restaurantName}`}
          value={number}
          mark="copy-outline"
          onPress={() => copy('Order number', number)}
        />
        {placedWith?.split(',').map((id) => (
          <PlacedWith key={id} id={id} />
        ))}
      </Slab>
    </Slabs>
  );
}

export function OrderScreen(): ReactNode {
  const { id, with: placedWith } = useLocalSearchParams<{ id: string; with?: string }>();
  const query = useOrder(id);
  useSeen('order', id);
  const order = query.currentData;

  return (
    <Screen
      back
      title={order ? formatDay(order.deliveryDate) : 'Order'}
      action={order && <Tag {...statusWords(order)} />}
      header={order && <Timeline steps={stepsOf(order)} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this order" skeleton={<RowsSkeleton slabs={[2, 1, 1]} />}>
        {(found) => (
          <OrderDetails order={found} placedWith={placedWith} onRefresh={query.refetch} />
        )}
      </Loaded>
    </Screen>
  );
}
