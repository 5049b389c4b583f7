import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Query } from '@/components/loaded';
import { selectUser } from '@/features/session/session-slice';
import { useStored } from '@/store/hooks';
import { useRestaurantQuery } from '../restaurant-api';

export function useOwnRestaurant(): Query<Restaurant> {
  return useRestaurantQuery(useStored(selectUser)?.restaurantId ?? skipToken);
}
