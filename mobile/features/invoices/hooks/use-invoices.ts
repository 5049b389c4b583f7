import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { useToday } from '@/hooks/use-clock';
import { usePolling } from '@/hooks/use-fresh';
import type { PagedQuery } from '@/hooks/use-next-page';
import { asOnePage, itemsOf } from '@/store/paging';
import { isInState } from '../invoice-views';
import { useInvoicesInfiniteQuery, useListedInvoices, type InvoiceView } from '../invoices-api';

/** A state's list that cannot be loaded is picked out of the whole list, as far as that is known. */
export function useInvoices(view: InvoiceView): PagedQuery<Invoice> {
  const today = useToday();
  const query = useInvoicesInfiniteQuery(view, usePolling());
  const all = useListedInvoices({ restaurantId: view.restaurantId });
  if (query.currentData || !query.error || !all.currentData) return query;

  const items = itemsOf(all.currentData).filter((each) => isInState(each, view.state, today));
  // "Nothing is owed" must not rest on a part of the list.
  if (items.length === 0 && all.hasNextPage) return query;
  return { ...query, ...asOnePage({ ...all, currentData: { items } }) };
}
