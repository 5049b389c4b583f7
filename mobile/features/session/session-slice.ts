import { createSlice } from '@reduxjs/toolkit';
import type { Role, User } from '@tidecall/domain/schemas/accounts';
import { sessionEnded, userSeen } from '@/store/session-events';

/** How far someone has come, which decides the screens that they can open. */
export type Stage = 'visitor' | 'unnamed' | 'waiting' | 'setup' | Role;

function stageOf(user: User | null): Stage {
  if (!user) return 'visitor';
  if (user.role !== 'buyer' || user.restaurantId) return user.role;
  if (user.requestedRole || user.declinedRole) return 'waiting';
  return user.displayName ? 'setup' : 'unnamed';
}

/** The token itself is kept out of the store, which is saved unencrypted. */
const initialState: { hasToken: boolean; user: User | null } = { hasToken: false, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(session) {
      session.hasToken = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userSeen, (session, { payload: user }) => {
        // Every poll brings the user again, and the screens should redraw only for a change.
        if (session.hasToken && JSON.stringify(user) !== JSON.stringify(session.user))
          session.user = user;
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectHasToken: (session) => session.hasToken,
    selectUser: (session) => session.user,
    selectStage: (session) => stageOf(session.user),
  },
});

export const { sessionStarted } = sessionSlice.actions;
export const { selectHasToken, selectUser, selectStage } = sessionSlice.selectors;
