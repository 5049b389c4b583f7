import type { Day } from '@tidecall/domain/calendar';
import type { Role } from '@tidecall/domain/schemas/accounts';
import { LruMap } from 'toad-cache';
import type { Context } from '../../context';
import { compiledLookup } from '../../database/compiled-lookup';
import { prepareJson, type PreparedJson } from '../../http/prepared-json';
import { readWeek } from './read-week';

// This week and next for each role, with room for an operator who pages through others.
const COPIES = 12;

const findVersion = compiledLookup((db, weekStart) =>
  db.selectFrom('weeks').select('version').where('weekStart', '=', weekStart),
);

interface Copy {
  version: string | undefined;
  json: Promise<PreparedJson>;
}

/**
 * Every open app polls its week, so each is serialised once per change. The version is read on
 * every call, and before the listings, so a copy is never older than the call that it answers.
 */
export function createWeekCache(
  context: Context,
): (role: Role, weekStart: Day) => Promise<PreparedJson> {
  const copies = new LruMap<Copy>(COPIES);

  return async (role, weekStart) => {
    const key = `${role} ${weekStart}`;
    const version = (await findVersion(context.db, weekStart))?.version;
    const copy = copies.get(key);
    if (copy && copy.version === version) return copy.json;

    // Kept as a promise, so that calls which arrive together share one reading.
    const json = readWeek(context, role, weekStart).then(prepareJson);
    copies.set(key, { version, json });
    json.catch(() => copies.delete(key));
    return json;
  };
}
