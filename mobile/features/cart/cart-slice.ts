import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { sessionEnded, userSeen } from '@/store/session-events';

export interface CartLine {
  /** As the buyer saw it, and so at the price that they agreed to. */
  listing: Listing;
  /** As typed, unit and all, so that a slip is never quietly ordered as something else. */
  quantity: string;
}

interface Cart {
  ownerId: string | null;
  lines: CartLine[];
  /**
   * The idempotency key of a checkout that was sent and has had no answer. It outlives edits and
   * restarts, so that an order which did get through is never placed a second time. A cart that is
   * emptied starts afresh.
   */
  unanswered: { key: string; edited: boolean } | null;
}

const initialState: Cart = { ownerId: null, lines: [], unanswered: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    linePut(cart, { payload: line }: PayloadAction<CartLine>) {
      const at = cart.lines.findIndex(({ listing }) => listing.id === line.listing.id);
      if (cart.unanswered && cart.lines[at]?.quantity !== line.quantity)
        cart.unanswered.edited = true;
      cart.lines[at < 0 ? cart.lines.length : at] = line;
    },
    linesRemoved(cart, { payload: listingIds }: PayloadAction<string[]>) {
      cart.lines = cart.lines.filter(({ listing }) => !listingIds.includes(listing.id));
      if (cart.lines.length === 0) cart.unanswered = null;
      else if (cart.unanswered) cart.unanswered.edited = true;
    },
    checkoutSent(cart, { payload: key }: PayloadAction<string>) {
      cart.unanswered = { key, edited: false };
    },
    checkoutAnswered(cart) {
      cart.unanswered = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userSeen, (cart, { payload: user }) =>
        cart.ownerId === user.id ? cart : { ...initialState, ownerId: user.id },
      )
      // Someone whose session ran out finds their cart again once they are back in.
      .addCase(sessionEnded, (cart, { payload: why }) => (why === 'expired' ? cart : initialState)),
  selectors: {
    selectCartLines: (cart) => cart.lines,
    selectCartLine: (cart, listingId: string) =>
      cart.lines.find(({ listing }) => listing.id === listingId),
    selectUnanswered: (cart) => cart.unanswered,
  },
});

export const { linePut, linesRemoved, checkoutSent, checkoutAnswered } = cartSlice.actions;
export const { selectCartLines, selectCartLine, selectUnanswered } = cartSlice.selectors;
