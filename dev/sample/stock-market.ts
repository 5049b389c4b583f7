import type { Database } from '../../server/database/tables';
import type { Settings } from '../../server/settings';
import { gatherPeople } from './gather-people';
import { openLedger } from './ledger';
import { pileTheDesk } from './pile-the-desk';
import { readOldNews } from './read-old-news';
import { replayHarvests } from './replay-harvests';
import { runTheVan } from './run-the-van';
import { stockWeeks } from './stock-weeks';
import { createTimeline, type Timeline } from './timeline';

/** Oldest first. Each runs at every start, and adds only what is missing. */
const CHAPTERS: ((timeline: Timeline) => Promise<void>)[] = [
  gatherPeople,
  runTheVan,
  replayHarvests,
  stockWeeks,
  pileTheDesk,
  readOldNews,
];

/** Makes the made-up market, or brings the one in the database back to life as of `now`. */
export async function stockMarket(db: Database, settings: Settings, now: number): Promise<void> {
  const timeline = createTimeline(db, settings, now);
  await openLedger(timeline.at(now));
  for (const chapter of CHAPTERS) await chapter(timeline);
}
