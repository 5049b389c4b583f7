import type { ServedMarket } from '../../browser/support/served-market';
import { idIn, OF_A_LIST, OF_A_RECORD, press, type Subject } from '../subject';

const request = async ({ harvester }: ServedMarket) =>
  `/request/${await idIn(harvester, '/harvest-requests', { status: 'pending' })}`;

const lot = async ({ harvester }: ServedMarket) => `/catch/${await idIn(harvester, '/lots')}`;

const SCREENS: Subject[] = [
  { name: 'requests', at: '/requests', states: OF_A_LIST, sheets: { less: press('I have less') } },
  { name: 'request', at: request, states: OF_A_RECORD },
  { name: 'record', at: async (market) => `${await request(market)}/catch`, states: OF_A_RECORD },
  { name: 'catches', at: '/catches', states: OF_A_LIST },
  { name: 'catch', at: lot, states: OF_A_RECORD },
  { name: 'correct', at: async (market) => `${await lot(market)}/correct`, states: OF_A_RECORD },
  { name: 'settings', at: '/settings' },
];

export const HARVESTER = SCREENS.map((each): Subject => ({ ...each, who: 'harvester' }));
