import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Scheme } from '@/constants/theme';

type Choice = Scheme | 'automatic';

const initialState: { choice: Choice } = { choice: 'automatic' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: { appearanceChosen: (_, { payload: choice }: PayloadAction<Choice>) => ({ choice }) },
  selectors: { selectAppearance: (appearance) => appearance.choice },
});

export const { appearanceChosen } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
