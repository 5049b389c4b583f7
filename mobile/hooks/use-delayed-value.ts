import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame after it changes, so that an input is painted before the list it filters.
 * Unlike with `useDeferredValue`, the second render is never interrupted. FlashList requires that,
 * because it mutates its layouts during render. `value` must be referentially stable.
 */
export function useDelayedValue<T>(value: T): T {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    // A frame callback runs before the paint, and a timer that it sets runs after.
    const frameId = requestAnimationFrame(() => {
      timeoutId = setTimeout(() => setDelayedValue(value), 0);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, [value]);
  return delayedValue;
}
