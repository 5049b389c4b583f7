import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const places = new WeakMap<Element, number>();

function takePlace(cell: unknown, place: number): void {
  if (!(cell instanceof HTMLElement) || !cell.parentElement) return;
  places.set(cell, place);
  const cells = Array.from(cell.parentElement.children);
  const next = cells.find((other) => (places.get(other) ?? 0) > place) ?? null;
  const between = cells.slice(cells.indexOf(cell) + 1).find((other) => places.has(other)) ?? null;
  if (between === next) return;

  const focused = cell.querySelector<HTMLElement>(':focus');
  cell.parentElement.insertBefore(cell, next);
  focused?.focus({ preventScroll: true });
}

/** Tab and screen readers follow the document, so a reused cell moves in it as well as on screen. */
export function ListCell({
  index,
  ref,
  ...props
}: ViewProps & { index: number; ref: RefObject<View | null> }): ReactNode {
  useLayoutEffect(() => takePlace(ref.current, index), [ref, index]);
  return <View ref={ref} {...props} />;
}
