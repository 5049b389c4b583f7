import type { Day } from '@tidecall/domain/calendar';
import type { Listing, Week } from '@tidecall/domain/schemas/listings';
import { api, cachedAnswer, callServer, recordUrl } from '@/store/api';

type TaggedWeek = Week & { etag?: string };

export const availabilityApi = api.injectEndpoints({
  endpoints: (build) => ({
    // An unchanged week costs the server and the phone only a header.
    week: build.query<TaggedWeek, Day>({
      queryFn: async (week, context) => {
        const known = cachedAnswer<TaggedWeek>(context);
        const headers = { 'If-None-Match': known?.etag };
        const outcome = await callServer<Week>(
          { url: '/listings', params: { week }, headers },
          context,
        );
        if (outcome.error) return outcome;
        const { status, etag } = outcome.meta;
        return { data: known && status === 304 ? known : { ...outcome.data, etag } };
      },
      providesTags: ['Listing'],
    }),
    listing: build.query<Listing, string>({
      query: (id) => ({ url: recordUrl('/listings', id) }),
      providesTags: ['Listing'],
    }),
  }),
});

export const { useWeekQuery, useListingQuery } = availabilityApi;
