import { formatMoney, lineAmount } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { LIMITS } from '@tidecall/domain/limits';
import { useState } from 'react';
import { linePut, selectCartLine, selectCartLines } from '@/features/cart/cart-slice';
import { reviewLine } from '@/features/cart/review-cart';
import { useLastCutoff } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { tapFeedback } from '@/services/haptics';
import { toast } from '@/services/toast';
import { useStored, useStoreDispatch } from '@/store/hooks';

const OFFLINE_HINT = "You're offline. Reconnect to add to your cart.";

export interface QuantityDraft {
  text: string;
  setText: (text: string) => void;
  inCart: boolean;
  /** Why it cannot go in the cart as it stands. */
  problem?: string;
  /** The problem is in what was typed. */
  invalid: boolean;
  /** "Add · $120.00" */
  label: string;
  save: () => void;
}

/** A quantity on its way into the cart. It starts at what is there already, or at one step. */
export function useQuantityDraft(listing: Listing, onSaved: () => void): QuantityDraft {
  const dispatch = useStoreDispatch();
  const line = useStored((state) => selectCartLine(state, listing.id));
  const full = useStored((state) => selectCartLines(state).length >= LIMITS.checkoutLines);
  const online = useOnline();
  const [text, setText] = useState(line?.quantity ?? formatQty(listing.increment, listing.unit));

  const { qty, fault } = reviewLine({ listing, quantity: text }, listing, useLastCutoff([listing]));
  const blocked = full && !line ? 'A cart holds 100 items. Place this order first.' : undefined;
  const problem = fault?.message ?? (online ? blocked : OFFLINE_HINT);
  const verb = line ? 'Update' : 'Add';

  const save = (): void => {
    if (problem) return;
    const quantity = formatQty(qty, listing.unit);
    tapFeedback();
    dispatch(linePut({ listing, quantity }));
    toast.success(`${listing.species}, ${quantity}, is in your cart.`);
    onSaved();
  };

  const label = problem ? verb : `${verb} · ${formatMoney(lineAmount(qty, listing.pricePerUnit))}`;
  return { text, setText, inCart: Boolean(line), problem, invalid: Boolean(fault), label, save };
}
