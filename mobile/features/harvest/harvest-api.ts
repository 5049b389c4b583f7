import type {
  Answer,
  HarvestRequest,
  Lot,
  LotChange,
  NewLot,
} from '@tidecall/domain/schemas/harvest';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Page } from '@tidecall/domain/schemas/pages';
import { api, recordUrl, whenAnswered } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    openRequests: build.infiniteQuery<Page<HarvestRequest>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageCall('/harvest-requests', pageParam, { view: 'open' }),
      // No 'Request' tag: `answerRequest` updates this cache entry directly.
      providesTags: ['Lot'],
    }),
    request: build.query<HarvestRequest, string>({
      query: (id) => ({ url: recordUrl('/harvest-requests', id) }),
      providesTags: ['Request'],
    }),
    ownListings: build.query<{ items: Listing[] }, void>({
      query: () => ({ url: '/me/listings' }),
    }),
    lots: build.infiniteQuery<Page<Lot>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageCall('/lots', pageParam),
      providesTags: ['Lot'],
    }),
    lot: build.query<Lot, string>({ query: (id) => ({ url: recordUrl('/lots', id) }) }),
  }),
});

const showInPlace = (request: HarvestRequest) =>
  reads.util.updateQueryData('openRequests', undefined, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.map((each) => (each.id === request.id ? request : each));
    }
  });

const fileLot = whenAnswered((value: Lot) =>
  reads.util.upsertQueryEntries([{ endpointName: 'lot', arg: value.id, value }]),
);

export const useListedRequests = reads.endpoints.openRequests.useInfiniteQueryState;
export const useListedLots = reads.endpoints.lots.useInfiniteQueryState;

export const {
  useOpenRequestsInfiniteQuery,
  useRequestQuery,
  useOwnListingsQuery,
  useLotsInfiniteQuery,
  useLotQuery,
  useAnswerRequestMutation,
  useResendRequestMutation,
  useRecordCatchMutation,
  useCorrectLotMutation,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    answerRequest: build.mutation<HarvestRequest, Answer & { id: string }>({
      query: ({ id, ...data }) => ({
        url: recordUrl('/harvest-requests', id, 'confirm'),
        method: 'POST',
        data,
      }),
      invalidatesTags: (answered) => (answered ? ['Request', 'Order'] : ['Request', 'Lot']),
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => undefined);
        if (answer) dispatch(showInPlace(answer.data));
      },
    }),
    resendRequest: build.mutation<HarvestRequest, string>({
      query: (id) => ({ url: recordUrl('/harvest-requests', id, 'resend'), method: 'POST' }),
      invalidatesTags: ['Request'],
    }),
    recordCatch: build.mutation<Lot, NewLot>({
      query: (data) => ({ url: '/lots', method: 'POST', data }),
      invalidatesTags: ['Request', 'Lot', 'Order'],
      onQueryStarted: fileLot,
    }),
    correctLot: build.mutation<Lot, LotChange & { id: string }>({
      query: ({ id, ...data }) => ({ url: recordUrl('/lots', id), method: 'PATCH', data }),
      invalidatesTags: ['Request', 'Lot', 'Order'],
      onQueryStarted: fileLot,
    }),
  }),
});
