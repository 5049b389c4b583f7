import { invoiceAppLink, noticePath } from '@tidecall/domain/notice-path';
import type { Context } from '../../context';
import { getAttempt } from './queries';

/**
 * Where the card page leads. It is chosen now and not given to the processor, since a payment begun
 * on the web keeps its link when it is resumed on a phone.
 */
export async function findWayBack(context: Context, attemptId: string): Promise<string> {
  const { returnTo, invoiceId: id } = await getAttempt(context, attemptId);
  if (returnTo === 'app') return invoiceAppLink(id);
  return context.settings.publicUrl + noticePath({ type: 'invoice', id });
}
