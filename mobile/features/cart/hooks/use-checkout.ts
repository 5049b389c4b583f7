import { nanoid } from '@reduxjs/toolkit';
import { ORDERING_PAUSED } from '@tidecall/domain/ordering';
import { router } from 'expo-router';
import { usePlaceOrdersMutation } from '@/features/orders/orders-api';
import { useOwnRestaurant } from '@/features/restaurant/hooks/use-own-restaurant';
import { useRefetchOnReturn } from '@/hooks/use-fresh';
import { useOnline } from '@/hooks/use-online';
import { isFailure } from '@/services/http';
import { toast } from '@/services/toast';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { checkoutAnswered, checkoutSent, linesRemoved, selectUnanswered } from '../cart-slice';
import type { ReviewedLine } from '../review-cart';

interface Checkout {
  place: () => Promise<void>;
  busy: boolean;
  /** The last try got no answer, so the order may have been placed. */
  inDoubt: boolean;
  /** Why Place order is disabled. */
  blocked?: string;
  /** What the server said of a line when it refused this very cart. */
  refusalOf: (line: ReviewedLine) => string | undefined;
}

export function useCheckout(lines: readonly ReviewedLine[]): Checkout {
  const dispatch = useStoreDispatch();
  const unanswered = useStored(selectUnanswered);
  const online = useOnline();
  const restaurant = useOwnRestaurant();
  useRefetchOnReturn(restaurant.refetch);
  const paused = restaurant.currentData?.orderingPaused ? ORDERING_PAUSED : undefined;
  const [placeOrders, { isLoading: busy, error, originalArgs }] = usePlaceOrdersMutation();

  const asked = lines.map(({ line, qty }) => ({
    listingId: line.listing.id,
    requestedQty: qty,
    unitPrice: line.listing.pricePerUnit,
  }));

  const showPlaced = ([first, ...others]: string[], placed: { listingId: string }[]): void => {
    router.navigate(`/order/${first}${others.length ? `?with=${others.join()}` : ''}`);
    dispatch(linesRemoved(placed.map(({ listingId }) => listingId)));
  };

  const place = async (): Promise<void> => {
    // From the store and not this render, so that two taps in one frame share a key.
    const key = dispatch((_, getState) => selectUnanswered(getState())?.key ?? nanoid());
    dispatch(checkoutSent(key));
    const { data, error: failure } = await placeOrders({ key, lines: asked });
    if (!data) {
      if (!isFailure(failure) || !['invalid', 'conflict'].includes(failure.code ?? '')) return;
      dispatch(checkoutAnswered());
      // An earlier try got through, so what it ordered must not be sent again under a new key.
      if (failure.orderIds?.length) showPlaced(failure.orderIds, failure.lines ?? []);
      return;
    }
    dispatch(checkoutAnswered());
    const { items } = data;
    // An earlier try got through and has been cancelled since, so this tap asks for a new order.
    if (items.every(({ status }) => status === 'cancelled')) return place();
    toast.success(
      items.length > 1
        ? `${items.length} orders placed, one for each delivery day.`
        : 'Order placed.',
    );
    showPlaced(
      items.map(({ id }) => id),
      asked,
    );
  };

  // Its own order may be why stock is short now, so an unchanged cart can always be sent again.
  const resendable = unanswered?.edited === false;
  const faults = resendable ? 0 : lines.filter(({ fault }) => fault).length;
  const faulty =
    faults > 0
      ? `Fix the marked ${faults === 1 ? 'item' : 'items'} to place your order.`
      : undefined;
  const refused =
    isFailure(error) && JSON.stringify(originalArgs?.lines) === JSON.stringify(asked)
      ? error.lines
      : [];

  return {
    place,
    busy,
    inDoubt: unanswered !== null && !busy,
    blocked: online ? (paused ?? faulty) : "You're offline. Reconnect to place your order.",
    refusalOf: ({ listing }) => refused?.find(({ listingId }) => listingId === listing.id)?.message,
  };
}
