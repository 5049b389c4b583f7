import { dayOf } from '@tidecall/domain/calendar';
import type { User } from '@tidecall/domain/schemas/accounts';
import type {
  Balance,
  Invoice,
  InvoiceQuery,
  RestaurantFilter,
} from '@tidecall/domain/schemas/invoices';
import type { Page } from '@tidecall/domain/schemas/pages';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { newestFirst, readPage, type Keyset } from '../../database/read-page';
import type { Tables } from '../../database/tables';
import { toInvoices } from './queries';

// Led by the due date, which rises with the time of issue, so that the overdue ones lie together.
const NEWEST: Keyset = {
  direction: 'desc',
  keys: { 'invoices.dueDate': z.iso.date(), ...newestFirst('invoices', 'issuedAt').keys },
};

function matching(
  { db, clock }: Context,
  user: User,
  { state, restaurantId }: Pick<InvoiceQuery, 'state' | 'restaurantId'>,
): SelectQueryBuilder<Tables, 'invoices', object> {
  const standing = state === 'overdue' || state === 'processing' ? 'unpaid' : state;
  let invoices = db.selectFrom('invoices').where((eb) => eb.and({ standing, restaurantId }));
  if (state === 'overdue') invoices = invoices.where('dueDate', '<', dayOf(clock.now()));
  if (state === 'processing') invoices = invoices.where('status', '=', state);
  if (user.role !== 'operator') invoices = invoices.where('restaurantId', '=', user.restaurantId);
  return invoices;
}

export async function listInvoices(
  context: Context,
  user: User,
  query: InvoiceQuery,
): Promise<Page<Invoice>> {
  const page = await readPage(matching(context, user, query).selectAll(), NEWEST, query);
  return { ...page, items: await toInvoices(context, page.items) };
}

/** Reads only the index entries of unpaid invoices, however many have been paid. */
export async function readBalance(
  context: Context,
  user: User,
  { restaurantId }: RestaurantFilter,
): Promise<Balance> {
  async function tally(state: InvoiceQuery['state']): Promise<Balance['owed']> {
    const { count, total } = await matching(context, user, { state, restaurantId })
      .select(({ fn }) => [fn.countAll().as('count'), fn.sum('total').as('total')])
      .executeTakeFirstOrThrow();
    return { count: Number(count), total: Number(total) };
  }
  return { owed: await tally('unpaid'), overdue: await tally('overdue') };
}
