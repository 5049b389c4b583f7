import type { NewRestaurant, Restaurant } from '@tidecall/domain/schemas/restaurants';
import { api, recordUrl } from '@/store/api';

export const { useRestaurantQuery, useSaveRestaurantMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    restaurant: build.query<Restaurant, string>({
      query: (id) => ({ url: recordUrl('/restaurants', id) }),
      providesTags: ['Restaurant'],
    }),
    saveRestaurant: build.mutation<Restaurant, NewRestaurant & { id?: string }>({
      query: ({ id, ...data }) =>
        id
          ? { url: recordUrl('/restaurants', id), method: 'PATCH', data }
          : { url: '/restaurants', method: 'POST', data },
      invalidatesTags: ['Restaurant', 'Me'],
    }),
  }),
});
