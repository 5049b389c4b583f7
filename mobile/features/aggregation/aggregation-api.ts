import type { Aggregation, CutoffEntry } from '@tidecall/domain/schemas/aggregation';
import type { Page } from '@tidecall/domain/schemas/pages';
import { api } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

export const { useAggregationQuery, useCutoffsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    aggregation: build.query<Aggregation, void>({
      query: () => ({ url: '/aggregation' }),
      providesTags: ['Listing', 'Request', 'Harvester'],
    }),
    cutoffs: build.infiniteQuery<Page<CutoffEntry>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageCall('/aggregation/cutoffs', pageParam),
      providesTags: ['Listing', 'Request'],
    }),
  }),
});
