import { groupBy } from '@tidecall/domain/group-by';
import { fromThousandths } from '@tidecall/domain/quantity';
import { orderSchema, type Order, type OrderLine } from '@tidecall/domain/schemas/orders';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Instant } from '../../database/columns';
import type { Database, Filter, Tables } from '../../database/tables';
import type { OrderLineRow, OrderRow } from '../../database/tables/orders';
import { notFound } from '../../refuse';
import { withQuantities } from './queue';

type Head = OrderRow & Pick<Order, 'restaurantName' | 'invoiceId' | 'invoiceNumber' | 'gstPercent'>;
type Line = OrderLineRow & OrderLine & { cutoffAt: Instant };

const asCancelledSchema = orderSchema.pick({ cutoffAt: true, lines: true });

export function selectOrders(
  db: Database,
  filter: Filter<'orders'>,
): SelectQueryBuilder<Tables, 'orders' | 'restaurants', Head> {
  return db
    .selectFrom('orders')
    .where(filter)
    .innerJoin('restaurants', 'restaurants.id', 'orders.restaurantId')
    .selectAll('orders')
    .select('restaurants.name as restaurantName')
    .select((eb) => {
      const invoice = eb
        .selectFrom('invoices')
        .whereRef('invoices.orderId', '=', 'orders.id')
        .where('invoices.voidedAt', 'is', null);
      return [
        invoice.select('invoices.id').as('invoiceId'),
        invoice.select('invoices.number').as('invoiceNumber'),
        invoice.select('invoices.gstPercent').as('gstPercent'),
      ];
    });
}

function toLine({ position, queuePlace, cutoffAt, ...line }: Line): OrderLine {
  return withQuantities(line);
}

function toOrder(row: Head, lines: Line[]): Order {
  const { upcoming, checkoutKey, cartHash, asCancelled, ...head } = row;
  if (asCancelled) return { ...head, ...asCancelledSchema.parse(JSON.parse(asCancelled)) };

  const live = lines.filter((line) => line.shortfall !== 'withdrawn');
  const cutoffs = (live.length > 0 ? live : lines).map((line) => line.cutoffAt);
  return {
    ...head,
    gstPercent: head.gstPercent && fromThousandths(head.gstPercent),
    cutoffAt: cutoffs.reduce((a, b) => (a < b ? a : b)),
    lines: lines.map(toLine),
  };
}

/** Completes orders with their lines, in one query for them all. */
export async function withLines({ db }: Context, heads: Head[]): Promise<Order[]> {
  if (heads.length === 0) return [];
  const ids = heads.map((head) => head.id);
  const lines = await db
    .selectFrom('orderLines')
    .innerJoin('listings', 'listings.id', 'orderLines.listingId')
    .innerJoin('harvesters', 'harvesters.id', 'listings.harvesterId')
    .leftJoin('lots', 'lots.id', 'orderLines.lotId')
    .selectAll('orderLines')
    .select(['listings.category', 'listings.form', 'listings.cutoffAt'])
    .select(['harvesters.publicName as harvesterName', 'lots.code as lotCode'])
    .where('orderLines.orderId', 'in', ids)
    .orderBy('orderLines.orderId')
    .orderBy('orderLines.position')
    .execute();
  const linesOf = groupBy(lines, (line) => line.orderId);
  return heads.map((head) => toOrder(head, linesOf.get(head.id) ?? []));
}

/** In the order that they were placed. For a bounded set: a growing list uses `readPage`. */
export async function findOrders(context: Context, filter: Filter<'orders'>): Promise<Order[]> {
  const heads = await selectOrders(context.db, filter).execute();
  // Sorted here, since asking the database would tempt it to the wrong index.
  heads.sort((a, b) => a.number - b.number);
  return withLines(context, heads);
}

export async function getOrder(context: Context, id: string): Promise<Order> {
  const [order] = await findOrders(context, (eb) => eb('orders.id', '=', id));
  if (!order) throw notFound('order');
  return order;
}
