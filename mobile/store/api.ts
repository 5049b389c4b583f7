import type { Action, Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { send, type Call, type Failure, type Outcome } from '@/services/http';
import { currentToken } from '@/services/token';
import { sessionEnded } from './session-events';

export async function callServer<T>(call: Call, { dispatch }: BaseQueryApi): Promise<Outcome<T>> {
  const token = currentToken();
  const outcome = await send<T>(call, token);
  // A late answer to an earlier session says nothing about this one.
  if (outcome.error?.status === 401 && token && token === currentToken()) {
    dispatch(sessionEnded('expired'));
  }
  return outcome;
}

const baseQuery: BaseQueryFn<Call, unknown, Failure> = callServer;

/** Each feature adds its own endpoints. What is cached shows at once, and is then asked for again. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Me',
    'Restaurant',
    'Listing',
    'Order',
    'Request',
    'Lot',
    'Notice',
    'Invoice',
    'Harvester',
    'Person',
    'Letter',
  ],
  // Answers that no screen is using are the offline cache.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** An id can come from a link, so it is never trusted to be one piece of a path. */
export function recordUrl(collection: string, id: string, action?: string): string {
  return [collection, encodeURIComponent(id), action].filter(Boolean).join('/');
}

/** What the running query answered last time. */
export function cachedAnswer<T>({ getState, queryCacheKey = '' }: BaseQueryApi): T | undefined {
  const state = getState() as { api: { queries: Record<string, { data?: T } | undefined> } };
  return state.api.queries[queryCacheKey]?.data;
}

/** An `onQueryStarted` that acts on the answer. A failure is left to the hook that made the call. */
export function whenAnswered<T>(
  act: (answer: T) => Action,
): (arg: unknown, call: { dispatch: Dispatch; queryFulfilled: Promise<{ data: T }> }) => void {
  return (_, { dispatch, queryFulfilled }) => {
    queryFulfilled.then(
      ({ data }) => dispatch(act(data)),
      () => undefined,
    );
  };
}
