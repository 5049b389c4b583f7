import type { Order } from '@tidecall/domain/schemas/orders';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { useNewsAmong } from '@/features/notices/hooks/use-news';
import { useMarketQuery } from '@/features/session/session-api';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import type { PagedQuery } from '@/hooks/use-next-page';
import { itemsOf } from '@/store/paging';
import { useOrdersInfiniteQuery, type OrderView } from '../../orders-api';
import { OrderSlab } from '../components/order-slab';

const EMPTY = {
  upcoming: {
    picture: 'van',
    title: 'Nothing on its way',
    message: 'Order before a cutoff, and follow it here from the boat to your door.',
  },
  past: {
    picture: 'crate',
    title: 'No past orders yet',
    message: 'Orders move here once they are delivered or cancelled.',
  },
} as const;

function useNewsWords({ currentData }: PagedQuery<Order>): string | undefined {
  const count = useNewsAmong(itemsOf(currentData));
  return count > 0 ? `${count} with news` : undefined;
}

export function OrdersScreen(): ReactNode {
  const [view, setView] = useState<OrderView>('upcoming');
  const gstPercent = useMarketQuery().data?.gstPercent;
  // Both are loaded, so that either shows at once, and offline too.
  const upcoming = useOrdersInfiniteQuery('upcoming', usePolling());
  const past = useOrdersInfiniteQuery('past');
  useRefetchOnReturn(upcoming.refetch);
  useRefetchOnReturn(past.refetch);
  const query = { upcoming, past }[view];
  // An order that is not filled moves to Past, where its news would otherwise go unseen.
  const views = [
    { value: 'upcoming', name: 'Upcoming', detail: useNewsWords(upcoming) },
    { value: 'past', name: 'Past', detail: useNewsWords(past) },
  ] as const;

  const nextStep = (
    <Button label="See what's available" onPress={() => router.navigate('/availability')} />
  );
  return (
    <Screen
      title="Orders"
      header={<Segments label="Which orders" segments={views} chosen={view} onChoose={setView} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <PagedSlabs
        key={view}
        query={query}
        what="your orders"
        empty={{ ...EMPTY[view], children: nextStep }}
      >
        {(order) => <OrderSlab order={order} gstPercent={gstPercent} />}
      </PagedSlabs>
    </Screen>
  );
}
