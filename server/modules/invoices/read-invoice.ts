import type { User } from '@tidecall/domain/schemas/accounts';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForRestaurant } from '../restaurants/queries';
import { getInvoice } from './queries';

export async function readInvoice(context: Context, user: User, id: string): Promise<Invoice> {
  const invoice = await getInvoice(context, id);
  if (!actsForRestaurant(user, invoice.restaurantId)) throw notFound('invoice');
  return invoice;
}
