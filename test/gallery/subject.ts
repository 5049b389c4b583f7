import type { Page } from '@playwright/test';
import { stockMarket } from '../../dev/sample/stock-market';
import { closeDueListings } from '../../server/modules/listings/close-due-listings';
import { button } from '../browser/support/screens';
import type { ServedMarket } from '../browser/support/served-market';
import type { Client } from '../support/client';
import { itemsOf } from '../support/market';

type Act = (page: Page) => Promise<unknown>;

/** A screen to photograph. */
export interface Subject {
  name: string;
  /** Whose screen it is. No one's is seen signed out. */
  who?: 'buyer' | 'harvester' | 'operator' | ((market: ServedMarket) => Promise<{ token: string }>);
  /** Its address, or how to bring its record about and find that. */
  at: string | ((market: ServedMarket) => Promise<string>);
  /** What is done there before it is photographed. */
  act?: Act;
  /** The states that it has besides being full. */
  states?: readonly ('loading' | 'failed' | 'offline' | 'empty')[];
  /** How each of its sheets is opened. */
  sheets?: Record<string, Act>;
}

export const OF_A_RECORD = ['loading', 'failed', 'offline'] as const;
export const OF_A_LIST = [...OF_A_RECORD, 'empty'] as const;

export const press = (name: string | RegExp) => (page: Page) => button(page, name).first().click();

export const choose = (name: string) => (page: Page) => page.getByRole('radio', { name }).click();

/** The id of the first record in the list that has these values. */
export async function idIn(client: Client, list: string, values: object = {}): Promise<string> {
  const found = (await itemsOf<{ id: string }>(client, list)).find((item) =>
    Object.entries(values).every(([key, value]) => Reflect.get(item, key) === value),
  );
  if (!found) throw new Error(`The sample has nothing like ${JSON.stringify(values)} in ${list}.`);
  return found.id;
}

/** Fills the market with the sample, and hands its three roles to the sample's people. */
export async function withSample(market: ServedMarket): Promise<ServedMarket> {
  await stockMarket(market.db, market.context.settings, market.clock.now());
  await closeDueListings(market.context);
  return {
    ...market,
    buyer: await market.signIn('buyer@example.com'),
    harvester: await market.signIn('harvester@example.com'),
  };
}
