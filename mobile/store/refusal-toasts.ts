import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { isFailure } from '@/services/http';
import { toast } from '@/services/toast';
import { api } from './api';

/** Shows each refusal, and each change that got no answer. A failed read has the offline banner. */
export const refusalToasts: Middleware<object, { api: ReturnType<typeof api.reducer> }> =
  (store) => (next) => (action) => {
    if (!isRejectedWithValue(action) || !isFailure(action.payload)) return next(action);

    const { status, message } = action.payload;
    const read = Object.values(store.getState().api.queries).find(
      (query) => query?.requestId === action.meta.requestId,
    );
    // A poll that is refused again has been reported already.
    const isNews = action.type.includes('executeMutation')
      ? true
      : read && status !== null && read.error?.message !== message;
    if (isNews && status !== 401) toast.error(message);

    const result = next(action);
    // The person's role may have just changed.
    if (isNews && status === 403) store.dispatch(api.util.invalidateTags(['Me']));
    return result;
  };
