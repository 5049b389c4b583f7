import type { Day } from '@tidecall/domain/calendar';
import type { ListingOrders } from '@tidecall/domain/schemas/desk';
import type {
  Listing,
  ListingChange,
  Postponement,
  WeekCopy,
  WeekPublication,
} from '@tidecall/domain/schemas/listings';
import { availabilityApi } from '@/features/availability/availability-api';
import { recordUrl, whenAnswered } from '@/store/api';

type Move = { move: 'close' | 'withdraw' } | ({ move: 'postpone' } & Postponement);

const fileListing = whenAnswered((value: Listing) =>
  availabilityApi.util.upsertQueryEntries([{ endpointName: 'listing', arg: value.id, value }]),
);

const strikeOff = ({ id, weekStart }: Listing) =>
  availabilityApi.util.updateQueryData('week', weekStart, (week) => {
    week.items = week.items.filter((each) => each.id !== id);
  });

export const {
  useListingOrdersQuery,
  useSaveListingMutation,
  useMoveListingMutation,
  useDeleteDraftMutation,
  useCopyLastWeekMutation,
  usePublishDraftsMutation,
} = availabilityApi.injectEndpoints({
  endpoints: (build) => ({
    listingOrders: build.query<ListingOrders, string>({
      query: (id) => ({ url: recordUrl('/listings', id, 'orders') }),
      providesTags: ['Listing', 'Request', 'Order', 'Harvester'],
    }),
    saveListing: build.mutation<Listing, ListingChange & { id?: string; key?: string }>({
      query: ({ id, key, ...data }) =>
        id
          ? { url: recordUrl('/listings', id), method: 'PATCH', data }
          : { url: '/listings', method: 'POST', data, headers: { 'Idempotency-Key': key } },
      invalidatesTags: ['Listing'],
      onQueryStarted: fileListing,
    }),
    moveListing: build.mutation<Listing, Move & { id: string }>({
      query: ({ id, move, ...data }) => ({
        url: recordUrl('/listings', id, move),
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Listing', 'Request', 'Order'],
      onQueryStarted: fileListing,
    }),
    // It outdates no tag, or the draft's own screen would ask for it again and be refused.
    deleteDraft: build.mutation<unknown, Listing>({
      query: ({ id }) => ({ url: recordUrl('/listings', id), method: 'DELETE' }),
      async onQueryStarted(draft, { dispatch, queryFulfilled }) {
        if (await queryFulfilled.catch(() => undefined)) dispatch(strikeOff(draft));
      },
    }),
    copyLastWeek: build.mutation<WeekCopy, Day>({
      query: (week) => ({ url: recordUrl('/weeks', week, 'copy-last'), method: 'POST' }),
      invalidatesTags: ['Listing'],
    }),
    publishDrafts: build.mutation<WeekPublication, Day>({
      query: (week) => ({ url: recordUrl('/weeks', week, 'publish'), method: 'POST' }),
      invalidatesTags: ['Listing'],
    }),
  }),
});
