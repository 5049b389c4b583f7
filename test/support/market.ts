import type { User } from '@tidecall/domain/schemas/accounts';
import type { HarvestRequest, Lot, NewLot } from '@tidecall/domain/schemas/harvest';
import type { Harvester, NewHarvester } from '@tidecall/domain/schemas/harvesters';
import type { Listing, NewListing } from '@tidecall/domain/schemas/listings';
import type { Notice } from '@tidecall/domain/schemas/notices';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import type { NewRestaurant, Restaurant } from '@tidecall/domain/schemas/restaurants';
import { assert } from 'vitest';
import type { Client } from './client';
import { OPERATOR_EMAIL } from './parts';
import { cartOf, CATCH, HARVESTER, LISTING, RESTAURANT, type CartLine } from './samples';
import { startServer, type ServerOptions } from './server';

export type Market = Awaited<ReturnType<typeof openMarket>>;

export async function itemsOf<Item>(client: Client, path: string): Promise<Item[]> {
  return (await client.get<Page<Item>>(path)).items;
}

/** Newest first. */
export function inboxOf(client: Client): Promise<Notice[]> {
  return itemsOf<Notice>(client, '/notifications');
}

/**
 * A server with an operator, a vetted harvester and a buyer signed in, and the usual steps of the
 * business. Every step goes through the API.
 */
export async function openMarket(options: ServerOptions = {}) {
  const server = await startServer(options);
  const operator = await server.signIn(OPERATOR_EMAIL);
  let people = 0;

  async function addBuyer(details: Partial<NewRestaurant> = {}) {
    const person = await server.signIn(`chef${++people}@example.com`);
    const restaurant = await person.post<Restaurant>('/restaurants', { ...RESTAURANT, ...details });
    return { ...person, user: await person.get<User>('/me'), restaurant };
  }

  async function addHarvester(details: Partial<NewHarvester> = {}) {
    const email = `skipper${++people}@example.com`;
    const { id } = await operator.post<Harvester>('/harvesters', {
      ...HARVESTER,
      ...details,
      email,
    });
    return { ...(await server.signIn(email)), id };
  }

  const harvester = await addHarvester();
  const buyer = await addBuyer();

  async function requestOf(listing: Listing): Promise<HarvestRequest> {
    const requests = await itemsOf<HarvestRequest>(operator, '/harvest-requests');
    const request = requests.find(({ listingId }) => listingId === listing.id);
    assert(request, `${listing.species} has no request`);
    return request;
  }

  /** Moves the clock on to the instant and runs the sweeps. */
  async function reach(instant: string): Promise<void> {
    server.clock.set(instant);
    await server.sweep();
  }

  return {
    ...server,
    operator,
    harvester,
    buyer,
    addBuyer,
    addHarvester,
    requestOf,
    reach,

    publish: (terms: Partial<NewListing> = {}) =>
      operator.post<Listing>('/listings', { ...LISTING, harvesterId: harvester.id, ...terms }),

    postpone: ({ id }: Listing, harvestDay: string) =>
      operator.post<Listing>(`/listings/${id}/postpone`, { harvestDay }),

    /** For a cart of one delivery day. */
    async order(client: Client, ...lines: CartLine[]): Promise<Order> {
      const { items } = await client.post<{ items: Order[] }>('/orders', cartOf(...lines));
      assert(items[0] && items.length === 1, 'The cart should make one order');
      return items[0];
    },

    async cutOff(listing: Listing): Promise<HarvestRequest> {
      await reach(listing.cutoffAt);
      return requestOf(listing);
    },

    answer: (request: HarvestRequest, confirmedQty: number, by: Client = harvester) =>
      by.post<HarvestRequest>(`/harvest-requests/${request.id}/confirm`, { confirmedQty }),

    recordCatch(listing: Listing, details: Partial<NewLot>, by: Client = harvester) {
      const harvestedAt = new Date(server.clock.now()).toISOString();
      return by.post<Lot>('/lots', { ...CATCH, listingId: listing.id, harvestedAt, ...details });
    },

    orderNow: ({ id }: Order) => operator.get<Order>(`/orders/${id}`),
    listingNow: ({ id }: Listing) => operator.get<Listing>(`/listings/${id}`),
  };
}
