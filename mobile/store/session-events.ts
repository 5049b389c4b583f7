import { createAction } from '@reduxjs/toolkit';
import type { User } from '@tidecall/domain/schemas/accounts';

/** The session is over: the person left, deleted their account, or the server no longer knows it. */
export const sessionEnded = createAction<'left' | 'deleted' | 'expired'>('session/ended');

/** The server has said who is signed in. */
export const userSeen = createAction<User>('session/userSeen');
