import type { ServedMarket } from '../../browser/support/served-market';
import { press, type Subject } from '../subject';

const arrive = (market: ServedMarket) => market.signIn('robin@example.com');

const askToBe = (role: string) => async (market: ServedMarket) => {
  const person = await arrive(market);
  await person.post('/auth/role-request', { role, displayName: 'Robin Shore' });
  return person;
};

export const NEWCOMER: Subject[] = [
  { name: 'sign-in', at: '/' },
  {
    name: 'code',
    at: '/',
    async act(page) {
      await page.getByRole('textbox').fill('robin@example.com');
      await press('Send code')(page);
      await page.getByLabel('Sign-in code').waitFor();
    },
  },
  { name: 'welcome', who: arrive, at: '/' },
  { name: 'waiting', who: askToBe('harvester'), at: '/' },
  { name: 'setup', who: askToBe('buyer'), at: '/' },
  { name: 'not-found', at: '/nowhere' },
];
