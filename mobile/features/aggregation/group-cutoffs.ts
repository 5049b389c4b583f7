import { MINUTE } from '@tidecall/domain/calendar';
import type { CutoffEntry } from '@tidecall/domain/schemas/aggregation';
import type { Pages } from '@/store/paging';

export interface PastCutoff {
  id: string;
  at: number;
  /** The same cutoff ended the page before. */
  continued: boolean;
  entries: CutoffEntry[];
}

/** To the minute, so that listings closed early one after another read as one cutoff. */
function cutoffOf({ listing }: CutoffEntry): number {
  return Math.floor(Date.parse(listing.cutoffAt) / MINUTE) * MINUTE;
}

/** Page by page, so that a cutoff with a whole week's listings is never one huge slab. */
export function groupCutoffs({ pages }: Pages<CutoffEntry>): Pages<PastCutoff> {
  let previous: number | undefined;
  const grouped = pages.map(({ items, nextCursor }) => {
    const cutoffs: PastCutoff[] = [];
    for (const entry of items) {
      const at = cutoffOf(entry);
      const last = cutoffs.at(-1);
      if (last?.at === at) last.entries.push(entry);
      else cutoffs.push({ id: entry.listing.id, at, continued: at === previous, entries: [entry] });
      previous = at;
    }
    return { items: cutoffs, nextCursor };
  });
  return { pages: grouped };
}
