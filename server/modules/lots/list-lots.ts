import type { User } from '@tidecall/domain/schemas/accounts';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { Page, PageQuery } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { newestFirst, readPage } from '../../database/read-page';
import { selectLots, toLot } from './queries';

export async function listLots({ db }: Context, user: User, query: PageQuery): Promise<Page<Lot>> {
  let lots = selectLots(db);
  if (user.role !== 'operator') lots = lots.where('lots.harvesterId', '=', user.harvesterId);
  const page = await readPage(lots, newestFirst('lots'), query);
  return { ...page, items: page.items.map(toLot) };
}
