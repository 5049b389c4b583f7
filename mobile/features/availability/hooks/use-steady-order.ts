import type { Listing } from '@tidecall/domain/schemas/listings';
import { useState } from 'react';
import { keepPlaces, type SteadyOrder } from '../sort-listings';

/** Holds the cards in place through polls and cutoffs, and lets them settle when `view` changes. */
export function useSteadyOrder(sorted: readonly Listing[], view: string, now: number): SteadyOrder {
  const [settled, setSettled] = useState({ view, sorted });
  const settling = settled.view !== view || (settled.sorted.length === 0 && sorted.length > 0);
  if (settling) setSettled({ view, sorted });

  const shown = settling ? sorted : settled.sorted;
  if (shown === sorted) return { listings: sorted, arrived: 0 };
  return keepPlaces(shown, sorted, now);
}
