import { Refusal } from '@tidecall/domain/refusal';
import { toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';

/** For an owner who is leaving. Refused while the restaurant has business open. */
export async function closeRestaurant(tx: Tx, id: string): Promise<void> {
  const order = await tx.db
    .selectFrom('orders')
    .select('number')
    .where('restaurantId', '=', id)
    .where('upcoming', '=', 1)
    .limit(1)
    .executeTakeFirst();
  if (order) {
    throw new Refusal(
      'conflict',
      `Order ${order.number} is still open. You can delete your account once it is delivered or cancelled.`,
    );
  }

  const invoice = await tx.db
    .selectFrom('invoices')
    .select('number')
    .where('restaurantId', '=', id)
    .where('standing', '=', 'unpaid')
    .limit(1)
    .executeTakeFirst();
  if (invoice) {
    throw new Refusal(
      'conflict',
      `Invoice ${invoice.number} is still open. You can delete your account once it is paid.`,
    );
  }

  await tx.db
    .updateTable('restaurants')
    .set({ closedAt: toInstant(tx.now), orderingPaused: 1, phone: null, deliveryNotes: null })
    .where('id', '=', id)
    .execute();
}
