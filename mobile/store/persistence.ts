import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { DAY } from '@tidecall/domain/calendar';
import { createTransform, persistReducer, type PersistConfig } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';
import { answerStorage } from './answer-storage';
import { api } from './api';

/** Keeps a slice across restarts under a key of its own, so one that is lost takes no other along. */
export function keptOnDevice<S>(
  key: string,
  reducer: Reducer<S>,
  options?: Partial<PersistConfig<S>>,
): Reducer<S & PersistPartial> {
  // With a time-out, a slow read would count as empty and then be written over.
  const config = { key, keyPrefix: 'tidecall.', storage: AsyncStorage, version: 1, timeout: 0 };
  return persistReducer({ ...config, ...options }, reducer);
}

/** Raise this when an answer changes shape: a cache of another version is dropped. */
const CACHE_VERSION = 2;
const MOST_ANSWERS = 150;
const OLDEST_ANSWER = 14 * DAY;

type Answers = ReturnType<typeof api.reducer>['queries'];

/** The last good answer to each recent call, even if asking again has failed or is under way. */
function lastGoodAnswers(answers: Answers): object {
  const recent = Object.entries(answers)
    .flatMap(([key, answer]) =>
      answer?.fulfilledTimeStamp ? [{ key, answer, at: answer.fulfilledTimeStamp }] : [],
    )
    .sort((a, b) => b.at - a.at)
    .slice(0, MOST_ANSWERS);
  const newest = recent[0]?.at ?? 0;
  return Object.fromEntries(
    recent
      .filter(({ at }) => newest - at < OLDEST_ANSWER)
      .map(({ key, answer }) => [key, { ...answer, status: 'fulfilled', error: undefined }]),
  );
}

const AS_OBJECTS = { storage: answerStorage, serialize: false, deserialize: false };

export const offlineCache = keptOnDevice('cache', api.reducer, {
  ...AS_OBJECTS,
  version: CACHE_VERSION,
  migrate: async (state) => (state?._persist.version === CACHE_VERSION ? state : undefined),
  whitelist: ['queries', 'provided'],
  transforms: [createTransform(lastGoodAnswers, null, { whitelist: ['queries'] })],
  throttle: 250,
});
