import type {
  Balance,
  CardCheckout,
  DirectPayment,
  Invoice,
  InvoiceQuery,
  Reason,
  RestaurantFilter,
  Settlement,
} from '@tidecall/domain/schemas/invoices';
import type { Page } from '@tidecall/domain/schemas/pages';
import { RETURN_TO } from '@/services/card-page';
import { api, recordUrl, whenAnswered } from '@/store/api';
import { BY_CURSOR, itemsOf, pageCall, type Cursor } from '@/store/paging';
import type { AppState } from '@/store/store';

export type InvoiceView = Pick<InvoiceQuery, 'state' | 'restaurantId'>;

export type InvoiceChange =
  | { verb: 'void' | 'reverse-payment'; data: Reason }
  | { verb: 'record-payment'; data: DirectPayment }
  | { verb: 'settle'; data: Settlement }
  | { verb: 'cancel-payment'; data?: undefined };

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    invoice: build.query<Invoice, string>({
      query: (id) => ({ url: recordUrl('/invoices', id) }),
      providesTags: ['Invoice'],
    }),
    invoices: build.infiniteQuery<Page<Invoice>, InvoiceView, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => pageCall('/invoices', pageParam, queryArg),
      providesTags: ['Invoice'],
    }),
    balance: build.query<Balance, RestaurantFilter>({
      query: (params) => ({ url: '/invoices/balance', params }),
      providesTags: ['Invoice'],
    }),
  }),
});

export const useListedInvoices = reads.endpoints.invoices.useInfiniteQueryState;

/** Of the lists that have been loaded, the newest that holds this invoice. */
export function selectViewWith(state: AppState, id: string): InvoiceView | undefined {
  return reads.util
    .selectCachedArgsForQuery(state, 'invoices')
    .map((view) => ({ view, ...reads.endpoints.invoices.select(view)(state) }))
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .find(({ data }) => itemsOf(data).some((invoice) => invoice.id === id))?.view;
}

const fileInvoice = (value: Invoice) =>
  reads.util.upsertQueryEntries([{ endpointName: 'invoice', arg: value.id, value }]);

export const {
  useInvoiceQuery,
  useInvoicesInfiniteQuery,
  useBalanceQuery,
  usePayByCardMutation,
  useChangeInvoiceMutation,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    payByCard: build.mutation<CardCheckout, string>({
      query: (id) => ({
        url: recordUrl('/invoices', id, 'pay'),
        method: 'POST',
        data: { returnTo: RETURN_TO },
      }),
      invalidatesTags: ['Invoice'],
      onQueryStarted: whenAnswered(({ invoice }) => fileInvoice(invoice)),
    }),
    changeInvoice: build.mutation<Invoice, InvoiceChange & { id: string }>({
      query: ({ id, verb, data }) => ({
        url: recordUrl('/invoices', id, verb),
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Invoice', 'Order'],
      onQueryStarted: whenAnswered(fileInvoice),
    }),
  }),
});
