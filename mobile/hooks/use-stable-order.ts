import { useState } from 'react';
import { diffById } from '@/services/diff-by-id';

/**
 * Returns `items` in the order in which they were first rendered, so that polling cannot swap two
 * rows just before a tap. The order of `items` applies again when one is added or `resetKey` changes.
 */
export function useStableOrder<T extends { id: string }>(
  items: readonly T[],
  resetKey: string,
): readonly T[] {
  const [snapshot, setSnapshot] = useState({ resetKey, items });

  const { retained, added } = diffById(snapshot.items, items);
  if (snapshot.resetKey !== resetKey || added.length > 0) {
    setSnapshot({ resetKey, items });
    return items;
  }
  return retained;
}
