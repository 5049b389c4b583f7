import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';
import type { Flag, Thousandths } from '../columns';

export interface OrderRow extends Pick<
  Order,
  | 'id'
  | 'number'
  | 'restaurantId'
  | 'weekStart'
  | 'status'
  | 'deliveryDate'
  | 'createdAt'
  | 'forwardedAt'
  | 'confirmedAt'
  | 'deliveredAt'
  | 'cancelledAt'
> {
  /** Something is still to be delivered. Stored so that both lists of orders read from an index. */
  upcoming: Flag;
  /** The Idempotency-Key of the checkout that made it, and a digest of that cart. */
  checkoutKey: string | null;
  cartHash: string | null;
  /** Its cutoff and lines when it was cancelled, as JSON. Their listings are free to change after that. */
  asCancelled: string | null;
}

export interface OrderLineRow extends Pick<
  OrderLine,
  'id' | 'orderId' | 'listingId' | 'species' | 'unit' | 'unitPrice' | 'lotId' | 'shortfall'
> {
  /** Its place in the cart. */
  position: number;
  /** The number of the order that it was placed on. Lower is filled first. */
  queuePlace: number;
  requestedQty: Thousandths;
  confirmedQty: Thousandths | null;
  deliveredQty: Thousandths | null;
}

export interface OrderTables {
  orders: OrderRow;
  orderLines: OrderLineRow;
  counters: { name: string; value: number };
}
