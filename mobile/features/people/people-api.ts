import type { Page } from '@tidecall/domain/schemas/pages';
import type { Grant, PeopleQuery, Person } from '@tidecall/domain/schemas/people';
import { api, recordUrl } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

export type PeopleView = NonNullable<PeopleQuery['view']>;

export const {
  usePeopleInfiniteQuery,
  useGrantRoleMutation,
  useDeclineRoleMutation,
  useRemoveRoleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    people: build.infiniteQuery<Page<Person>, PeopleView, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: view, pageParam }) => pageCall('/people', pageParam, { view }),
      providesTags: ['Person'],
    }),
    grantRole: build.mutation<Person, Grant & { id: string }>({
      query: ({ id, ...data }) => ({
        url: recordUrl('/people', id, 'grant'),
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Person', 'Harvester'],
    }),
    declineRole: build.mutation<Person, string>({
      query: (id) => ({ url: recordUrl('/people', id, 'decline'), method: 'POST' }),
      invalidatesTags: ['Person'],
    }),
    removeRole: build.mutation<Person, { id: string; own: boolean }>({
      query: ({ id }) => ({ url: recordUrl('/people', id, 'role'), method: 'DELETE' }),
      // An operator who has stepped down may no longer read the lists.
      invalidatesTags: (_, __, { own }) => (own ? ['Me'] : ['Person', 'Harvester']),
    }),
  }),
});
