import type { Day } from '@tidecall/domain/calendar';
import type { Role } from '@tidecall/domain/schemas/accounts';
import type { Listing, Week } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { findListings } from './queries';

function isOnShow({ status }: Listing): boolean {
  return status === 'published' || status === 'closed';
}

export async function readWeek(context: Context, role: Role, weekStart: Day): Promise<Week> {
  const all = await findListings(context, (eb) => eb('listings.weekStart', '=', weekStart));
  return { weekStart, items: role === 'operator' ? all : all.filter(isOnShow) };
}
