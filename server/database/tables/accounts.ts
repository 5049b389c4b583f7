import type { User } from '@tidecall/domain/schemas/accounts';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Flag, Instant } from '../columns';

export interface RestaurantRow extends Omit<
  Restaurant,
  'orderingPaused' | 'ownerName' | 'ownerContact'
> {
  orderingPaused: Flag;
  /** When its owner deleted their account. The row stays for its orders and invoices. */
  closedAt: Instant | null;
}

/** Its account is the user whose `harvesterId` names it. */
export interface HarvesterRow extends Omit<Harvester, 'vetted' | 'userId'> {
  vetted: Flag;
}

export interface AccountTables {
  users: User;
  restaurants: RestaurantRow;
  harvesters: HarvesterRow;
  sessions: { tokenHash: string; userId: string; lastUsedAt: Instant };
  /** Unused codes only: using one deletes it. */
  signInCodes: {
    id: string;
    contact: string;
    codeHash: string;
    triesLeft: number;
    replaced: Flag;
    createdAt: Instant;
  };
}
