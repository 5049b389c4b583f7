import type { LetterRetry, StuckLetter } from '@tidecall/domain/schemas/letters';
import type { Page } from '@tidecall/domain/schemas/pages';
import { api, recordUrl } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

export const {
  useStuckLettersInfiniteQuery,
  useRetryLetterMutation,
  useRetryLettersMutation,
  useDiscardLetterMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    stuckLetters: build.infiniteQuery<Page<StuckLetter>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageCall('/stuck-letters', pageParam),
      providesTags: ['Letter'],
    }),
    retryLetter: build.mutation<LetterRetry, string>({
      query: (id) => ({ url: recordUrl('/stuck-letters', id, 'retry'), method: 'POST' }),
      invalidatesTags: ['Letter'],
    }),
    retryLetters: build.mutation<unknown, void>({
      query: () => ({ url: '/stuck-letters/retry', method: 'POST' }),
      invalidatesTags: ['Letter'],
    }),
    discardLetter: build.mutation<unknown, string>({
      query: (id) => ({ url: recordUrl('/stuck-letters', id), method: 'DELETE' }),
      invalidatesTags: ['Letter'],
    }),
  }),
});
