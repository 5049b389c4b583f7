interface IdDiff<T> {
  /** The items of `currentItems` that are also in `previousItems`, in the previous order. */
  retained: T[];
  added: T[];
}

export function diffById<T extends { id: string }>(
  previousItems: readonly T[],
  currentItems: readonly T[],
): IdDiff<T> {
  const currentById = new Map(currentItems.map((item) => [item.id, item]));
  const previousIds = new Set(previousItems.map((item) => item.id));
  return {
    retained: previousItems.flatMap((item) => currentById.get(item.id) ?? []),
    added: currentItems.filter((item) => !previousIds.has(item.id)),
  };
}
