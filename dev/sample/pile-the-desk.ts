import { addDays, DAY, dayOf, HOUR, startOfDay, weekOf } from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../server/context';
import { toInstant } from '../../server/database/columns';
import { ensureUser } from '../../server/modules/accounts/ensure-user';
import { requestRole } from '../../server/modules/accounts/request-role';
import { addHarvester } from '../../server/modules/harvesters/add-harvester';
import { addListing } from '../../server/modules/listings/add-listing';
import { closeListing } from '../../server/modules/listings/close-listing';
import { harvesterIdOf, order } from './actions';
import { APPLICANT, OUT_OF_TOUCH, PRODUCTS, UNVETTED } from './data/desk-work';
import { BUYERS, HARVESTERS } from './data/people';
import { once, recall } from './ledger';
import type { Timeline } from './timeline';

async function sellClams(context: Context, cutoff: number): Promise<Listing> {
  const listing = await addListing(context, {
    ...PRODUCTS.clams,
    harvesterId: await harvesterIdOf(context, OUT_OF_TOUCH.licenceRef),
    harvestDay: addDays(dayOf(cutoff), 2),
    cutoffAt: toInstant(cutoff),
    status: 'published',
  });
  await order(context, BUYERS.umbrella, [{ listing, qty: 15 }]);
  await order(context, BUYERS.nullePart, [{ listing, qty: 9 }]);
  return listing;
}

async function failRequest({ now, at }: Timeline): Promise<void> {
  const cutoff = startOfDay(dayOf(now));
  await once(at(cutoff - 9 * HOUR), 'clams sold', (tx) => sellClams(tx, cutoff));
  const listingId = await recall(at(now), 'clams sold');
  if (listingId) await once(at(cutoff), 'clams closed', (tx) => closeListing(tx, listingId));
}

/** One that is ready and one that is not, in each week ahead. */
async function leaveDrafts({ now, at }: Timeline): Promise<void> {
  const harvestDay = addDays(weekOf(dayOf(now)), 12);
  const drafts = [
    { product: PRODUCTS.sole, harvester: HARVESTERS.greyHeron.email },
    { product: PRODUCTS.chum, harvester: UNVETTED.licenceRef },
  ];
  for (const { product, harvester } of drafts) {
    await once(at(now), `${product.species} for ${harvestDay}`, async (tx) => {
      const harvesterId = await harvesterIdOf(tx, harvester);
      return addListing(tx, { ...product, harvesterId, harvestDay, status: 'draft' });
    });
  }
}

/** Work for the operator: a harvester to vet, a role request, a failed request and two drafts. */
export async function pileTheDesk(timeline: Timeline): Promise<void> {
  const { now, at } = timeline;
  for (const harvester of [OUT_OF_TOUCH, UNVETTED]) {
    await once(at(now - 5 * DAY), harvester.licenceRef, (tx) => addHarvester(tx, harvester));
  }
  await once(at(now - 3 * HOUR), APPLICANT.email, async (tx) => {
    const request = { role: 'harvester', displayName: APPLICANT.name } as const;
    return requestRole(tx, await ensureUser(tx, APPLICANT.email), request);
  });
  await failRequest(timeline);
  await leaveDrafts(timeline);
}
