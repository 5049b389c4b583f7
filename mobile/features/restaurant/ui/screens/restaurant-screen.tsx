import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slabs } from '@/components/slabs';
import { useSeen } from '@/features/notices/hooks/use-news';
import { OrderSlab } from '@/features/orders/ui/components/order-slab';
import { useMarketQuery } from '@/features/session/session-api';
import { usePolling } from '@/hooks/use-fresh';
import { asOnePage, orListed } from '@/store/paging';
import {
  useRestaurantOrdersInfiniteQuery,
  useRestaurantQuery,
  useRestaurantsQuery,
} from '../../restaurant-api';
import { RestaurantFacts } from '../components/restaurant-facts';
import { StandingTag } from '../components/standing-tag';

const EMPTY = {
  picture: 'crate',
  title: 'No orders yet',
  message: 'Their orders will show here, newest first.',
} as const;

export function RestaurantScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = orListed(useRestaurantQuery(id), id, [asOnePage(useRestaurantsQuery())]);
  const orders = useRestaurantOrdersInfiniteQuery(id, usePolling());
  const gstPercent = useMarketQuery().data?.gstPercent;
  useSeen('restaurant', id);

  const restaurant = query.currentData;
  const facts = restaurant && <RestaurantFacts restaurant={restaurant} />;
  const list = (
    <PagedSlabs
      query={orders}
      what="their orders"
      empty={EMPTY}
      header={facts}
      onRefresh={() => Promise.all([query.refetch(), orders.refetch()])}
    >
      {(order) => <OrderSlab order={order} gstPercent={gstPercent} />}
    </PagedSlabs>
  );
  return (
    <Screen
      back
      title={restaurant?.name ?? 'Restaurant'}
      action={restaurant && <StandingTag restaurant={restaurant} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this restaurant" skeleton={<RowsSkeleton slabs={[2, 3, 2]} />}>
        {() =>
          // Their phone number should not have to wait for their orders.
          orders.currentData ? (
            list
          ) : (
            <Slabs>
              {facts}
              {list}
            </Slabs>
          )
        }
      </Loaded>
    </Screen>
  );
}
