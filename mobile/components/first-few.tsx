import { useState, type ReactNode } from 'react';
import { TextButton } from './button';

interface Props<T> {
  items: readonly T[];
  count: number;
  children: (item: T) => ReactNode;
}

/** The start of a slab's rows, so that a long run of them does not bury the slabs below. */
export function FirstFew<T>({ items, count, children }: Props<T>): ReactNode {
  const [whole, setWhole] = useState(false);
  const shown = whole ? items : items.slice(0, count);
  return (
    <>
      {shown.map((item) => children(item))}
      {shown.length < items.length && (
        <TextButton label={`Show ${items.length - count} more`} onPress={() => setWhole(true)} />
      )}
    </>
  );
}
