import type { Context } from '../../context';
import { hashToken } from './secrets';

export async function signOut({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
