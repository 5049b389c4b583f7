import type { Order } from '@tidecall/domain/schemas/orders';
import type { Query } from '@/components/loaded';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { orListed } from '@/store/paging';
import { useListedOrders, useOrderQuery } from '../orders-api';

export function useOrder(id: string): Query<Order> {
  const query = useOrderQuery(id, usePolling());
  useRefetchOnReturn(query.refetch);
  return orListed(query, id, [useListedOrders('upcoming'), useListedOrders('past')]);
}
