import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { useOwnRestaurant } from '../../hooks/use-own-restaurant';
import { RestaurantForm } from '../components/restaurant-form';

export function OwnRestaurantScreen(): ReactNode {
  const query = useOwnRestaurant();
  return (
    <Screen back title="Your restaurant" updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="your restaurant" skeleton={<RowsSkeleton slabs={[3, 2]} />}>
        {(restaurant) => <RestaurantForm restaurant={restaurant} />}
      </Loaded>
    </Screen>
  );
}
