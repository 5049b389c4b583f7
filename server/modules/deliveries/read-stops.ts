import { dayOf } from '@tidecall/domain/calendar';
import { compareStops, stopState } from '@tidecall/domain/delivery-rules';
import { groupBy } from '@tidecall/domain/group-by';
import type { Round, RoundQuery, Stop, StopKey } from '@tidecall/domain/schemas/deliveries';
import type { Context } from '../../context';
import type { Filter } from '../../database/tables';
import { notFound } from '../../refuse';
import { findInvoices } from '../invoices/queries';
import { findOrders } from '../orders/queries';
import { findRestaurants } from '../restaurants/queries';

// Naming both values of `upcoming` lets the indexes that begin with it find a day's orders.
const isOnTheVan: Filter<'orders'> = (eb) =>
  eb('upcoming', 'in', [0, 1]).and(eb('upcoming', '=', 1).or('orders.status', '=', 'delivered'));

async function findStops(context: Context, filter: Filter<'orders'>): Promise<Stop[]> {
  const all = await findOrders(context, (eb) => eb.and([filter(eb), isOnTheVan(eb)]));
  if (all.length === 0) return [];
  const ordersOf = groupBy(all, (order) => order.restaurantId);
  const restaurants = await findRestaurants(context, [...ordersOf.keys()]);
  const ids = all.flatMap((order) => order.invoiceId ?? []);
  const issued = ids.length > 0 ? await findInvoices(context, (eb) => eb('id', 'in', ids)) : [];
  const invoiceOf = new Map(issued.map((invoice) => [invoice.orderId, invoice]));
  const today = dayOf(context.clock.now());

  return restaurants.flatMap((restaurant) => {
    const days = groupBy(ordersOf.get(restaurant.id) ?? [], (order) => order.deliveryDate);
    return [...days].map(([day, orders]) => {
      const state = stopState(orders);
      const late = day < today && state !== 'done';
      const invoices = orders.flatMap((order) => invoiceOf.get(order.id) ?? []);
      return { day, restaurant, state, late, orders, invoices };
    });
  });
}

export async function readStop(context: Context, { day, restaurantId }: StopKey): Promise<Stop> {
  const [stop] = await findStops(context, (eb) => eb.and({ restaurantId, deliveryDate: day }));
  if (!stop) throw notFound('delivery');
  return stop;
}

export async function readRound(context: Context, query: RoundQuery): Promise<Round> {
  const today = dayOf(context.clock.now());
  const { day = today } = query;
  const undelivered = context.db.selectFrom('orders').where('upcoming', '=', 1);
  const isLate: Filter<'orders'> = (eb) =>
    eb(
      eb.refTuple('restaurantId', 'deliveryDate'),
      'in',
      undelivered
        .select(['restaurantId', 'deliveryDate'])
        .where('deliveryDate', '<', today)
        .$asTuple('restaurantId', 'deliveryDate'),
    );

  const late = day === today ? await findStops(context, isLate) : [];
  const due = await findStops(context, (eb) => eb('deliveryDate', '=', day));
  const next = await undelivered
    .select('deliveryDate')
    .where('deliveryDate', '>', day)
    .orderBy('deliveryDate')
    .limit(1)
    .executeTakeFirst();
  return { day, items: [...late, ...due].sort(compareStops), nextDay: next?.deliveryDate ?? null };
}
