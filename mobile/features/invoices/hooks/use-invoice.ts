import { skipToken } from '@reduxjs/toolkit/query/react';
import { SECOND } from '@tidecall/domain/calendar';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { useEffect, useRef } from 'react';
import type { Query } from '@/components/loaded';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { toast } from '@/services/toast';
import { useStored } from '@/store/hooks';
import { orListed } from '@/store/paging';
import { selectViewWith, useInvoiceQuery, useListedInvoices } from '../invoices-api';

const WHILE_PAYING = 2 * SECOND;

/** Follows an invoice, and closely while a card payment is under way. */
export function useInvoice(id: string): Query<Invoice> {
  const polling = usePolling();
  const query = useInvoiceQuery(id, polling);
  useRefetchOnReturn(query.refetch);

  const attempt = query.currentData?.lastAttempt?.status;
  // Of two subscriptions to one query, the one with the shorter interval sets the pace.
  useInvoiceQuery(attempt === 'processing' ? id : skipToken, {
    ...polling,
    pollingInterval: Math.min(polling.pollingInterval, WHILE_PAYING),
  });

  const before = useRef(attempt);
  useEffect(() => {
    if (before.current === 'processing' && attempt === 'paid') toast.success('Payment received.');
    before.current = attempt;
  }, [attempt]);

  const view = useStored((state) => selectViewWith(state, id));
  return orListed(query, id, [useListedInvoices(view ?? skipToken)]);
}
