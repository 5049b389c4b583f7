import { addDays, DAY, weekOf, type Day } from '@tidecall/domain/calendar';
import type { WeekCopy } from '@tidecall/domain/schemas/listings';
import { plainWords } from '@tidecall/domain/words';
import type { Context } from '../../context';
import { batches } from '../../database/batches';
import { newId, toInstant } from '../../database/columns';
import type { ListingRow } from '../../database/tables/listings';
import { transact } from '../../database/transact';
import { checkWeekSize } from './terms';
import { touchWeeks } from './touch-weeks';

function draftOneWeekOn(source: ListingRow): ListingRow {
  const harvestDay = addDays(source.postponedFrom ?? source.harvestDay, 7);
  return {
    ...source,
    id: newId(),
    copiedFromId: source.id,
    weekStart: weekOf(harvestDay),
    harvestDay,
    cutoffAt: toInstant(Date.parse(source.plannedCutoffAt ?? source.cutoffAt) + 7 * DAY),
    status: 'draft',
    reservedQty: 0,
    publishedAt: null,
    aggregatedAt: null,
    plannedCutoffAt: null,
    postponedFrom: null,
  };
}

function offerOf({ harvesterId, harvestDay, unit, species, form }: ListingRow): string {
  return [harvesterId, harvestDay, unit, ...plainWords(`${species} ${form}`)].join(' ');
}

/** Fills the day's week with drafts of the week before as it was planned, less what the week already has. */
export function copyLastWeek(context: Context, day: Day): Promise<WeekCopy> {
  const weekStart = weekOf(day);
  const lastWeek = addDays(weekStart, -7);

  return transact(context, async (tx) => {
    const standing = tx.db.selectFrom('listings').selectAll().where('status', '!=', 'withdrawn');
    const sources = await standing
      .where('weekStart', '>=', lastWeek)
      .where((eb) =>
        eb.between(eb.fn.coalesce('postponedFrom', 'harvestDay'), lastWeek, addDays(lastWeek, 6)),
      )
      // Ordered by `id` alone, SQLite scans the primary key instead of the `weekStart` index.
      .orderBy('weekStart')
      .orderBy('id')
      .execute();
    const typedIn = await standing
      .where('weekStart', '=', weekStart)
      .where('copiedFromId', 'is', null)
      .execute();
    const offered = new Set(typedIn.map(offerOf));
    const drafts = sources.map(draftOneWeekOn).filter((draft) => !offered.has(offerOf(draft)));

    let copiedCount = 0;
    for (const batch of batches(drafts)) {
      const made = await tx.db
        .insertInto('listings')
        .values(batch)
        // A listing has one copy, however that was edited since and however many ask at once.
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .execute();
      copiedCount += made.length;
    }
    await touchWeeks(tx, drafts);
    await checkWeekSize(tx, weekStart);
    return { copiedCount, alreadyThereCount: sources.length - copiedCount };
  });
}
