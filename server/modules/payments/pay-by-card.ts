import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tidecall/domain/calendar';
import { cardBar, WITH_THE_BANK } from '@tidecall/domain/invoice-states';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { CardCheckout, CardPayment } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { AttemptRow } from '../../database/tables/invoices';
import { transact, type Tx } from '../../database/transact';
import { checkState } from '../../refuse';
import { moveInvoice } from '../invoices/move-invoice';
import { getInvoice } from '../invoices/queries';
import { readInvoice } from '../invoices/read-invoice';
import { advanceAttempt, CLAIM, hasExpired, LINK_LIFETIME } from './advance-attempt';
import { needingProcessor, processorAway, processorOf } from './ask-processor';
import { getAttempt, getLastAttempt, saveAttempt } from './queries';

const PAUSE_MS = 100;

/** The attempt under way, or else a new one. It is stored before the processor hears of it. */
async function takeAttempt(tx: Tx, invoiceId: string, payment: CardPayment): Promise<AttemptRow> {
  const invoice = await getInvoice(tx, invoiceId);
  checkState(cardBar(invoice));
  if (invoice.status === 'processing') {
    return saveAttempt(tx, (await getLastAttempt(tx, invoiceId)).id, payment);
  }

  const attempt = await tx.db
    .insertInto('paymentAttempts')
    .values({
      ...payment,
      // The processor takes ids of exactly 30 characters.
      id: `pay_${randomBytes(13).toString('hex')}`,
      invoiceId,
      status: 'processing',
      expiresAt: toInstant(tx.now + LINK_LIFETIME),
      createdAt: toInstant(tx.now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await moveInvoice(tx, invoice, 'processing', { lastAttemptId: attempt.id });
  return attempt;
}

/** Starts a card payment, or resumes the one under way, so a second tap gets the same link. */
export async function payByCard(
  context: Context,
  user: User,
  id: string,
  payment: CardPayment,
): Promise<CardCheckout> {
  await readInvoice(context, user, id);
  processorOf(context);

  return needingProcessor(context, async () => {
    const patience = AbortSignal.timeout(CLAIM + SECOND);
    // It goes round again when the attempt turns out to have ended, or another call holds its claim.
    while (!patience.aborted) {
      const taken = await transact(context, (tx) => takeAttempt(tx, id, payment));
      await advanceAttempt(context, taken);

      const attempt = await getAttempt(context, taken.id);
      if (attempt.status !== 'processing') continue;
      if (hasExpired(context, attempt)) throw new Refusal('conflict', WITH_THE_BANK);
      const { checkoutUrl } = attempt;
      if (checkoutUrl) return { invoice: await getInvoice(context, id), checkoutUrl };
      await sleep(PAUSE_MS);
    }
    throw processorAway();
  });
}
