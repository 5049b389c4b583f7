import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

interface Cache {
  queries: Record<string, { data?: unknown }>;
}

/** What each key is known to hold. */
let stored = new Map<string, unknown>();
let lastWrite: Promise<unknown> = Promise.resolve();

async function read(key: string): Promise<Cache | undefined> {
  const index = await AsyncStorage.getItem(key);
  if (!index) return undefined;
  const cache: Cache = JSON.parse(index);
  const rows = await AsyncStorage.multiGet(Object.keys(cache.queries).map((id) => `${key}.${id}`));
  stored = new Map(rows.flatMap(([row, json]) => (json ? [[row, JSON.parse(json)]] : [])));
  const whole = Object.entries(cache.queries)
    .filter(([id]) => stored.has(`${key}.${id}`))
    .map(([id, query]) => [id, { ...query, data: stored.get(`${key}.${id}`) }]);
  return { ...cache, queries: Object.fromEntries(whole) };
}

async function write(key: string, cache: Cache): Promise<void> {
  const queries = Object.entries(cache.queries);
  const wanted = new Map(queries.map(([id, { data }]) => [`${key}.${id}`, data]));
  const present = (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(`${key}.`));
  const stale = present.filter((row) => !wanted.has(row));
  if (stale.length > 0) await AsyncStorage.multiRemove(stale);

  const changed = [...wanted].filter(
    ([row, data]) => stored.get(row) !== data || !present.includes(row),
  );
  const bare = queries.map(([id, query]) => [id, { ...query, data: undefined }]);
  changed.push([key, { ...cache, queries: Object.fromEntries(bare) }]);
  await AsyncStorage.multiSet(changed.map(([row, data]) => [row, JSON.stringify(data)]));
  stored = wanted;
}

/**
 * Keeps each answer under a key of its own, beside an index. So a poll that changes nothing writes
 * only its time, and no key nears the 2 MB that Android can read back.
 */
export const answerStorage: Storage = {
  getItem: read,
  removeItem: (key) => write(key, { queries: {} }),
  setItem(key, cache: Cache) {
    // In turn, or a slow write could bring back what a sign-out has wiped.
    const next = (): Promise<void> => write(key, cache);
    lastWrite = lastWrite.then(next, next);
    return lastWrite;
  },
};
