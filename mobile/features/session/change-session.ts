import type { Dispatch } from '@reduxjs/toolkit';
import type { Session } from '@tidecall/domain/schemas/accounts';
import { send } from '@/services/http';
import { currentToken, setToken } from '@/services/token';
import { sessionEnded, userSeen } from '@/store/session-events';
import { sessionStarted } from './session-slice';

/** Leaves at once, whether or not the server can be told. */
export function signOut(dispatch: Dispatch): void {
  void send({ url: '/auth/sign-out', method: 'POST' }, currentToken());
  dispatch(sessionEnded('left'));
}

export async function startSession(dispatch: Dispatch, { token, user }: Session): Promise<void> {
  if (currentToken()) signOut(dispatch);
  await setToken(token);
  dispatch(sessionStarted());
  dispatch(userSeen(user));
}
