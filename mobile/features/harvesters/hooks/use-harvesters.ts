import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { Query } from '@/components/loaded';
import { asOnePage, orListed } from '@/store/paging';
import { useHarvesterQuery, useHarvestersQuery } from '../harvesters-api';

const NONE: Harvester[] = [];

/** All of them, as far as they are known. */
export function useHarvesters(): Harvester[] {
  return useHarvestersQuery().currentData?.items ?? NONE;
}

export function useHarvester(id: string): Query<Harvester> {
  return orListed(useHarvesterQuery(id), id, [asOnePage(useHarvestersQuery())]);
}
