import type { Desk } from '@tidecall/domain/schemas/desk';
import { api } from '@/store/api';

export const { useDeskQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    desk: build.query<Desk, void>({
      query: () => ({ url: '/desk' }),
      providesTags: ['Listing', 'Request', 'Harvester', 'Person', 'Letter'],
    }),
  }),
});
