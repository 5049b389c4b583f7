import { groupBy } from '@tidecall/domain/group-by';
import { fromThousandths } from '@tidecall/domain/quantity';
import { partiesSchema, type Invoice } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import type { Filter } from '../../database/tables';
import type { InvoiceRow } from '../../database/tables/invoices';
import { notFound } from '../../refuse';

/** Completes invoices with their lines, corrections and last attempts, in one query for each kind. */
export async function toInvoices({ db }: Context, rows: InvoiceRow[]): Promise<Invoice[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const attemptIds = rows.flatMap((row) => row.lastAttemptId ?? []);

  const lines = await db
    .selectFrom('invoiceLines')
    .innerJoin('orderLines', 'orderLines.id', 'invoiceLines.lineId')
    .selectAll('invoiceLines')
    .select('orderLines.lotId')
    .where('invoiceId', 'in', ids)
    .orderBy('invoiceId')
    .orderBy('invoiceLines.position')
    .execute();
  const corrections = await db
    .selectFrom('invoiceCorrections')
    .selectAll()
    .where('invoiceId', 'in', ids)
    .orderBy('invoiceId')
    .orderBy('id')
    .execute();
  const attempts =
    attemptIds.length === 0
      ? []
      : await db.selectFrom('paymentAttempts').selectAll().where('id', 'in', attemptIds).execute();

  const linesOf = groupBy(lines, (line) => line.invoiceId);
  const correctionsOf = groupBy(corrections, (correction) => correction.invoiceId);
  const attemptOf = new Map(
    attempts.map(({ invoiceId, status, reason }) => [invoiceId, { status, reason }]),
  );
  return rows.map(({ parties, standing, lastAttemptId, ...row }) => ({
    ...row,
    ...partiesSchema.parse(JSON.parse(parties)),
    subtotal: Number(row.subtotal),
    gstPercent: fromThousandths(row.gstPercent),
    gst: Number(row.gst),
    total: Number(row.total),
    lines: (linesOf.get(row.id) ?? []).map(({ invoiceId, position, ...line }) => ({
      ...line,
      deliveredQty: fromThousandths(line.deliveredQty),
      amount: Number(line.amount),
    })),
    corrections: (correctionsOf.get(row.id) ?? []).map(({ id, invoiceId, ...rest }) => rest),
    lastAttempt: attemptOf.get(row.id) ?? null,
  }));
}

/** For a bounded set: a growing list uses `readPage`. */
export async function findInvoices(
  context: Context,
  filter: Filter<'invoices'>,
): Promise<Invoice[]> {
  const rows = await context.db.selectFrom('invoices').selectAll().where(filter).execute();
  return toInvoices(context, rows);
}

export async function getInvoice(context: Context, id: string): Promise<Invoice> {
  const [invoice] = await findInvoices(context, (eb) => eb('id', '=', id));
  if (!invoice) throw notFound('invoice');
  return invoice;
}
