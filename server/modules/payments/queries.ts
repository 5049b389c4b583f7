import type { Context } from '../../context';
import type { AttemptRow } from '../../database/tables/invoices';
import type { Tx } from '../../database/transact';
import { notFound } from '../../refuse';

export function findAttempt({ db }: Context, id: string): Promise<AttemptRow | undefined> {
  return db.selectFrom('paymentAttempts').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getAttempt(context: Context, id: string): Promise<AttemptRow> {
  const attempt = await findAttempt(context, id);
  if (!attempt) throw notFound('payment');
  return attempt;
}

export function getLastAttempt({ db }: Context, invoiceId: string): Promise<AttemptRow> {
  return db
    .selectFrom('invoices')
    .innerJoin('paymentAttempts', 'paymentAttempts.id', 'invoices.lastAttemptId')
    .selectAll('paymentAttempts')
    .where('invoices.id', '=', invoiceId)
    .executeTakeFirstOrThrow();
}

export function saveAttempt(
  { db }: Tx,
  id: string,
  change: Partial<AttemptRow>,
): Promise<AttemptRow> {
  return db
    .updateTable('paymentAttempts')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
