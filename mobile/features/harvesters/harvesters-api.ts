import type {
  Harvester,
  HarvesterChange,
  NewHarvester,
  Unvetting,
} from '@tidecall/domain/schemas/harvesters';
import { api, recordUrl, whenAnswered } from '@/store/api';

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    harvesters: build.query<{ items: Harvester[] }, void>({
      query: () => ({ url: '/harvesters' }),
      providesTags: ['Harvester'],
    }),
    harvester: build.query<Harvester, string>({
      query: (id) => ({ url: recordUrl('/harvesters', id) }),
      providesTags: ['Harvester'],
    }),
    unvetting: build.query<Unvetting, string>({
      query: (id) => ({ url: recordUrl('/harvesters', id, 'unvetting') }),
      // No one should agree to an old count.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useHarvestersQuery,
  useHarvesterQuery,
  useUnvettingQuery,
  useAddHarvesterMutation,
  useChangeHarvesterMutation,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    addHarvester: build.mutation<Harvester, NewHarvester & { key: string }>({
      query: ({ key, ...data }) => ({
        url: '/harvesters',
        method: 'POST',
        data,
        headers: { 'Idempotency-Key': key },
      }),
      invalidatesTags: (added) => (added ? ['Harvester', 'Person'] : []),
    }),
    changeHarvester: build.mutation<Harvester, HarvesterChange & { id: string }>({
      query: ({ id, ...data }) => ({ url: recordUrl('/harvesters', id), method: 'PATCH', data }),
      invalidatesTags: (changed) =>
        changed ? ['Harvester', 'Person', 'Listing', 'Request', 'Order'] : [],
      onQueryStarted: whenAnswered((value: Harvester) =>
        reads.util.upsertQueryEntries([{ endpointName: 'harvester', arg: value.id, value }]),
      ),
    }),
  }),
});
