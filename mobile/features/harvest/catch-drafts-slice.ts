import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TypedCatch } from '@tidecall/domain/schemas/catch-form';
import { sessionEnded } from '@/store/session-events';

const initialState: { byRequest: Record<string, TypedCatch> } = { byRequest: {} };

/** A catch typed out of signal waits here, through a restart too, until it can be sent. */
export const catchDraftsSlice = createSlice({
  name: 'catchDrafts',
  initialState,
  reducers: {
    catchTyped(drafts, { payload }: PayloadAction<{ requestId: string; typed: TypedCatch }>) {
      // A copy, since the store freezes what it holds and the form goes on using its own.
      drafts.byRequest[payload.requestId] = { ...payload.typed };
    },
    catchSaved(drafts, { payload: requestId }: PayloadAction<string>) {
      delete drafts.byRequest[requestId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (drafts, { payload: why }) =>
      why === 'expired' ? drafts : initialState,
    ),
  selectors: { selectCatchDraft: (drafts, requestId: string) => drafts.byRequest[requestId] },
});

export const { catchTyped, catchSaved } = catchDraftsSlice.actions;
export const { selectCatchDraft } = catchDraftsSlice.selectors;
