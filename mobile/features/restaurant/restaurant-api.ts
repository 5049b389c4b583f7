import type { Order } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import type { NewRestaurant, Restaurant } from '@tidecall/domain/schemas/restaurants';
import { api, recordUrl } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

export const {
  useRestaurantQuery,
  useRestaurantsQuery,
  useRestaurantOrdersInfiniteQuery,
  useSaveRestaurantMutation,
  useSwitchOrderingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    restaurant: build.query<Restaurant, string>({
      query: (id) => ({ url: recordUrl('/restaurants', id) }),
      providesTags: ['Restaurant'],
    }),
    restaurants: build.query<{ items: Restaurant[] }, void>({
      query: () => ({ url: '/restaurants' }),
      providesTags: ['Restaurant'],
    }),
    restaurantOrders: build.infiniteQuery<Page<Order>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) =>
        pageCall('/orders', pageParam, { restaurantId: queryArg }),
      providesTags: ['Order'],
    }),
    saveRestaurant: build.mutation<Restaurant, NewRestaurant & { id?: string }>({
      query: ({ id, ...data }) =>
        id
          ? { url: recordUrl('/restaurants', id), method: 'PATCH', data }
          : { url: '/restaurants', method: 'POST', data },
      invalidatesTags: ['Restaurant', 'Me'],
    }),
    switchOrdering: build.mutation<Restaurant, { id: string; to: 'pause' | 'resume' }>({
      query: ({ id, to }) => ({ url: recordUrl('/restaurants', id, to), method: 'POST' }),
      invalidatesTags: ['Restaurant'],
    }),
  }),
});
