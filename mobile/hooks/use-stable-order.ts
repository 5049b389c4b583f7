import { useState } from 'react';

/**
 * Returns `items` in the order in which they were first rendered, so that polling cannot swap two
 * rows just before a tap. The order of `items` applies again when one is added or `resetKey` changes.
 */
export function useStableOrder<T extends { id: string }>(
  items: readonly T[],
  resetKey: string,
): readonly T[] {
  const ids = items.map((item) => item.id);
  const [snapshot, setSnapshot] = useState({ resetKey, ids });

  const snapshotIds = new Set(snapshot.ids);
  if (snapshot.resetKey !== resetKey || ids.some((id) => !snapshotIds.has(id))) {
    setSnapshot({ resetKey, ids });
    return items;
  }

  const itemsById = new Map(items.map((item) => [item.id, item]));
  return snapshot.ids.flatMap((id) => itemsById.get(id) ?? []);
}
