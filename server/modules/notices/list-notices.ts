import type { User } from '@tidecall/domain/schemas/accounts';
import type { Notice } from '@tidecall/domain/schemas/notices';
import type { Page, PageQuery } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { newestFirst, readPage } from '../../database/read-page';
import { toNotice } from './queries';

export async function listNotices(
  { db }: Context,
  user: User,
  query: PageQuery,
): Promise<Page<Notice>> {
  const notices = db.selectFrom('notices').selectAll().where('userId', '=', user.id);
  const page = await readPage(notices, newestFirst('notices'), query);
  return { ...page, items: page.items.map(toNotice) };
}
