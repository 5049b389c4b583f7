import { skipToken } from '@reduxjs/toolkit/query/react';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import type { Query } from '@/components/loaded';
import { usePolling } from '@/hooks/use-fresh';
import { orListed } from '@/store/paging';
import { useListedLots, useListedRequests, useLotQuery, useRequestQuery } from '../harvest-api';

export function useRequest(id = ''): Query<HarvestRequest> {
  const query = useRequestQuery(id || skipToken, usePolling());
  return orListed(query, id, [useListedRequests(undefined)]);
}

export function useLot(id: string): Query<Lot> {
  return orListed(useLotQuery(id), id, [useListedLots(undefined)]);
}
