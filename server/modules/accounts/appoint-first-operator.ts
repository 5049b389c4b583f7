import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { ensureUser } from './ensure-user';
import { NO_REQUEST, saveUser } from './queries';

/** Once a market has an operator, the setting is ignored: operators then appoint each other. */
export function appointFirstOperator(context: Context): Promise<void> {
  return transact(context, async (tx) => {
    const operator = await tx.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'operator')
      .limit(1)
      .executeTakeFirst();
    if (operator) return;

    const { operatorEmail } = tx.settings;
    if (!operatorEmail) throw new Error('OPERATOR_EMAIL is required until an operator exists.');
    const { id } = await ensureUser(tx, operatorEmail);
    await saveUser(tx, id, { ...NO_REQUEST, role: 'operator' });
  });
}
