import type { Lot } from './schemas/harvest';
import { asSentence } from './words';

const GEAR = /(line|troll|trap|pot|seine|net|trawl|dive|diver|jig|spear)$/;
const DEED = /(caught|grown|dug|[a-z]{3}ed)$/;
// A fishery's management area, as in "Barkley Sound, Area 23", means nothing to a diner.
const MANAGEMENT_AREA = /\s*[,(]\s*(sub-?)?area [\d-]+[a-z]?\)?$/i;

/** "longline-caught" or "tray-grown". A method is free text, so some have no such form. */
function asAdjective(method: string): string | undefined {
  if (!/^[a-z]+([ -][a-z]+){0,2}$/i.test(method)) return undefined;
  const joined = method.toLowerCase().replace(/ /g, '-');
  if (DEED.test(joined)) return joined;
  return GEAR.test(joined) ? `${joined}-caught` : undefined;
}

/** "Sablefish from Barkley Sound, longline-caught by Grey Heron Fishing." */
export function menuLine(lot: Pick<Lot, 'species' | 'method' | 'area' | 'harvesterName'>): string {
  const { species, method, area, harvesterName } = lot;
  const how = asAdjective(method);
  const credit = how ? `${how} by ${harvesterName}` : `harvested by ${harvesterName} (${method})`;
  return asSentence(`${species} from ${area.replace(MANAGEMENT_AREA, '') || area}, ${credit}`);
}
