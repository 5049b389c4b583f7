import { MINUTE, SECOND } from '@tidecall/domain/calendar';
import { PROCESSOR_TIMEOUT } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { AttemptRow } from '../../database/tables/invoices';
import { transact, type Tx } from '../../database/transact';
import { getInvoice } from '../invoices/queries';
import { processorOf } from './ask-processor';
import { callOffAttempt, checkAttempt } from './check-attempt';
import { saveAttempt } from './queries';

export const LINK_LIFETIME = 15 * MINUTE;

/** If its server dies while asking for a link, an attempt is free again after this long. */
export const CLAIM = PROCESSOR_TIMEOUT + 2 * SECOND;

/** Without a claim, a second tap would take the first one's payment for a lost one, and cancel it. */
async function claim({ db, now }: Tx, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('paymentAttempts')
    .set({ claimedUntil: toInstant(now + CLAIM) })
    .where('id', '=', id)
    .where('status', '=', 'processing')
    .where('checkoutUrl', 'is', null)
    .where((eb) => eb('claimedUntil', 'is', null).or('claimedUntil', '<=', toInstant(now)))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function fetchLink(context: Context, attempt: AttemptRow): Promise<void> {
  const { id, invoiceId } = attempt;
  const save = (change: Partial<AttemptRow>): Promise<AttemptRow> =>
    transact(context, (tx) => saveAttempt(tx, id, change));
  if (!(await transact(context, (tx) => claim(tx, id)))) return;
  try {
    const { total, number, seller } = await getInvoice(context, invoiceId);
    const expiresAt = toInstant(context.clock.now() + LINK_LIFETIME);
    const checkoutUrl = await processorOf(context).start({
      id,
      amount: total,
      description: `${seller.name}, invoice ${number}`,
      returnUrl: `${context.settings.publicUrl}/api/payments/${id}/return`,
      lifetime: LINK_LIFETIME,
    });
    // A payment that exists already has a link that was lost on the way, and is not given twice.
    if (checkoutUrl) await save({ checkoutUrl, expiresAt });
    else await callOffAttempt(context, attempt, 'abandoned');
  } finally {
    await save({ claimedUntil: null });
  }
}

export function hasExpired({ clock }: Context, { expiresAt }: AttemptRow): boolean {
  return clock.now() >= Date.parse(expiresAt);
}

/** Takes the step that an attempt under way needs next, whatever went wrong before. */
export async function advanceAttempt(context: Context, attempt: AttemptRow): Promise<void> {
  if (!hasExpired(context, attempt)) {
    if (!attempt.checkoutUrl) return fetchLink(context, attempt);
    if ((await checkAttempt(context, attempt)) !== 'unknown') return;
  }
  await callOffAttempt(context, attempt, 'abandoned');
}
