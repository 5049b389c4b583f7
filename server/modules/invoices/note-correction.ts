import type { Correction } from '@tidecall/domain/schemas/invoices';
import { newId, toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';

export async function noteCorrection(
  { db, now }: Tx,
  invoiceId: string,
  correction: Pick<Correction, 'kind' | 'reason'> & Partial<Correction>,
): Promise<void> {
  await db
    .insertInto('invoiceCorrections')
    .values({ ...correction, id: newId(), invoiceId, createdAt: toInstant(now) })
    .execute();
}
