import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { speciesKey } from '@tidecall/domain/species';
import { sessionEnded, userSeen } from '@/store/session-events';
import { toggled } from './filters';

interface Favourites {
  userId: string;
  /** Species and not listings, so that they carry from week to week. They outlast a sign-out. */
  speciesByUser: Record<string, string[]>;
}

const initialState: Favourites = { userId: '', speciesByUser: {} };
const NONE: string[] = [];

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteToggled({ userId, speciesByUser }, { payload: species }: PayloadAction<string>) {
      speciesByUser[userId] = toggled(speciesByUser[userId] ?? NONE, speciesKey(species));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userSeen, (state, { payload: user }) => {
        state.userId = user.id;
      })
      .addCase(sessionEnded, (state, { payload: why }) => {
        if (why === 'deleted') delete state.speciesByUser[state.userId];
      }),
  selectors: { selectFavourites: (state) => state.speciesByUser[state.userId] ?? NONE },
});

export const { favouriteToggled } = favouritesSlice.actions;
export const { selectFavourites } = favouritesSlice.selectors;
