import type { Notice, ReadMark, Unread } from '@tidecall/domain/schemas/notices';
import type { Page } from '@tidecall/domain/schemas/pages';
import { api } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    unread: build.query<Unread, void>({
      query: () => ({ url: '/notifications/unread' }),
      providesTags: ['Notice'],
    }),
    notices: build.infiniteQuery<Page<Notice>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageCall('/notifications', pageParam),
      providesTags: ['Notice'],
    }),
    markRead: build.mutation<Unread, ReadMark>({
      query: (data) => ({ url: '/notifications/read', method: 'POST', data }),
      invalidatesTags: (unread) => (unread ? ['Notice'] : []),
    }),
  }),
});

export const { useUnreadQuery, useNoticesInfiniteQuery, useMarkReadMutation } = noticesApi;
export const selectUnread = noticesApi.endpoints.unread.select();
