import { isDeepStrictEqual } from 'node:util';
import { catchBar, countProblem, harvestTimeProblem } from '@tidecall/domain/harvest-rules';
import { toThousandths } from '@tidecall/domain/quantity';
import { Refusal } from '@tidecall/domain/refusal';
import { lotSeries } from '@tidecall/domain/request-states';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Lot, NewLot } from '@tidecall/domain/schemas/harvest';
import { serialNumber } from '@tidecall/domain/words';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';
import { nextCount } from '../../database/next-count';
import { transact, type Tx } from '../../database/transact';
import { checkField, checkState, notFound } from '../../refuse';
import { findRequestOf } from '../harvest/queries';
import { actsForHarvester } from '../harvesters/queries';
import { getListing } from '../listings/queries';
import { getLot } from './queries';
import { shareCatch } from './share-catch';

async function insertLot(tx: Tx, harvesterId: string, record: NewLot): Promise<Lot> {
  const id = newId();
  const series = lotSeries(Date.parse(record.harvestedAt));
  const code = serialNumber(series, await nextCount(tx, series));
  const actualQty = toThousandths(record.actualQty);
  await tx.db
    .insertInto('lots')
    .values({ ...record, id, code, harvesterId, actualQty, createdAt: toInstant(tx.now) })
    .execute();
  return getLot(tx, id);
}

/** The same record sent again, as after a dropped connection, returns the lot that it made. */
export function recordCatch(context: Context, user: User, input: NewLot): Promise<Lot> {
  const record = { ...input, harvestedAt: toInstant(input.harvestedAt) };

  return transact(context, async (tx) => {
    const listing = await getListing(tx, record.listingId);
    if (!actsForHarvester(user, listing.harvesterId)) throw notFound('listing');
    const request = await findRequestOf(tx, listing.id);
    if (!request) throw new Refusal('conflict', 'This listing has no harvest request.');

    if (request.lotId) {
      const lot = await getLot(tx, request.lotId);
      if (isDeepStrictEqual({ ...lot, ...record }, lot)) return lot;
    }
    checkState(catchBar(request, user.role));
    checkField('actualQty', countProblem(record.actualQty, request.unit));
    checkField('harvestedAt', harvestTimeProblem(Date.parse(record.harvestedAt), tx.now));

    const lot = await insertLot(tx, listing.harvesterId, record);
    await shareCatch(tx, request, lot);
    return lot;
  });
}
