import type { SceneName } from '@tidecall/domain/pictures/scenes';
import type { Role } from '@tidecall/domain/schemas/accounts';
import { BUYERS, HARVESTERS, OPERATOR, type SamplePerson } from '../sample/data/people';

export interface SampleRole {
  role: Role;
  person: SamplePerson;
  workplace: string;
  scene: SceneName;
}

const { tinLantern } = BUYERS;
const { greyHeron } = HARVESTERS;

export const SAMPLE_ROLES: SampleRole[] = [
  { role: 'buyer', person: tinLantern, workplace: tinLantern.restaurant.name, scene: 'basket' },
  { role: 'harvester', person: greyHeron, workplace: greyHeron.business.publicName, scene: 'boat' },
  { role: 'operator', person: OPERATOR, workplace: 'Market staff', scene: 'lighthouse' },
];
