import type { Middleware } from '@reduxjs/toolkit';
import { api } from './api';

/**
 * On focus, reconnect or tag invalidation, RTK Query evicts each entry that has no subscriber, even
 * offline. Those entries are the offline cache, and are refetched when a screen mounts, so they stay.
 */
export const preventEviction: Middleware = () => (next) => (action) =>
  api.internalActions.removeQueryResult.match(action) ? action : next(action);
