import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '@/store/session-events';

export type TypedWeights = Record<string, string>;

const initialState: { byLine: TypedWeights } = { byLine: {} };

/** Weights typed at the dock or out of signal wait here, through a restart too, until they are sent. */
export const weightsSlice = createSlice({
  name: 'weights',
  initialState,
  reducers: {
    weightTyped({ byLine }, { payload }: PayloadAction<{ lineId: string; text: string }>) {
      byLine[payload.lineId] = payload.text;
    },
    weightsSent({ byLine }, { payload: lineIds }: PayloadAction<string[]>) {
      for (const id of lineIds) delete byLine[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (weights, { payload: why }) =>
      why === 'expired' ? weights : initialState,
    ),
  selectors: { selectTypedWeights: (weights) => weights.byLine },
});

export const { weightTyped, weightsSent } = weightsSlice.actions;
export const { selectTypedWeights } = weightsSlice.selectors;
