import type { CutoffEntry } from '@tidecall/domain/schemas/aggregation';
import type { Page, PageQuery } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { newestFirst, readPage } from '../../database/read-page';
import { findRequestsOf } from '../harvest/queries';
import { selectListings, toListing } from '../listings/queries';

/** Paged by listing rather than by cutoff, since one cutoff may hold a whole week's listings. */
export async function listCutoffs(context: Context, query: PageQuery): Promise<Page<CutoffEntry>> {
  const aggregated = selectListings(context.db, (eb) => eb('aggregatedAt', 'is not', null));
  const page = await readPage(aggregated, newestFirst('listings', 'cutoffAt'), query);
  const listingIds = page.items.map(({ id }) => id);
  const requests = await findRequestsOf(context, listingIds);
  const items = page.items.map((row) => ({
    listing: toListing(row),
    request: requests.get(row.id) ?? null,
  }));
  return { ...page, items };
}
