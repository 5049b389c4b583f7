import { dayOf, type Day } from '@tidecall/domain/calendar';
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

/** Returns the stops dated before `today` that have an undelivered order. */
async function findLateStops(context: Context, today: Day): Promise<Stop[]> {
  const lateOrders = context.db
    .selectFrom('orders')
    .where('upcoming', '=', 1)
    .where('deliveryDate', '<', today);
  // The dates are passed as values: with only the subquery, PostgreSQL scans the whole `orders` table.
  const dateRows = await lateOrders.select('deliveryDate').distinct().execute();
  if (dateRows.length === 0) return [];

  const lateDates = dateRows.map((row) => row.deliveryDate);
  const lateStopKeys = lateOrders
    .select(['restaurantId', 'deliveryDate'])
    .$asTuple('restaurantId', 'deliveryDate');
  return findStops(context, (eb) =>
    eb.and([
      eb('deliveryDate', 'in', lateDates),
      eb(eb.refTuple('restaurantId', 'deliveryDate'), 'in', lateStopKeys),
    ]),
  );
}

export async function readRound(context: Context, query: RoundQuery): Promise<Round> {
  const today = dayOf(context.clock.now());
  const { day = today } = query;
  const lateStops = day === today ? await findLateStops(context, today) : [];
  const dueStops = await findStops(context, (eb) => eb('deliveryDate', '=', day));
  const nextOrder = await context.db
    .selectFrom('orders')
    .select('deliveryDate')
    .where('upcoming', '=', 1)
    .where('deliveryDate', '>', day)
    .orderBy('deliveryDate')
    .limit(1)
    .executeTakeFirst();
  const items = [...lateStops, ...dueStops].sort(compareStops);
  return { day, items, nextDay: nextOrder?.deliveryDate ?? null };
}
