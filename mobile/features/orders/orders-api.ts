import type { Checkout, Order, OrderQuery } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import { api, recordUrl, whenAnswered } from '@/store/api';
import { BY_CURSOR, pageCall, type Cursor } from '@/store/paging';

export type OrderView = NonNullable<OrderQuery['view']>;

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    order: build.query<Order, string>({
      query: (id) => ({ url: recordUrl('/orders', id) }),
      providesTags: ['Order'],
    }),
    orders: build.infiniteQuery<Page<Order>, OrderView, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: view, pageParam }) => pageCall('/orders', pageParam, { view }),
      providesTags: ['Order'],
    }),
  }),
});

export const useListedOrders = ordersApi.endpoints.orders.useInfiniteQueryState;

/** Files orders that came with another answer, so that each opens at once, and offline too. */
const fileOrders = (orders: Order[]) =>
  ordersApi.util.upsertQueryEntries(
    orders.map((value) => ({ endpointName: 'order', arg: value.id, value })),
  );

export const {
  useOrderQuery,
  useOrdersInfiniteQuery,
  usePlaceOrdersMutation,
  useCancelOrderMutation,
} = ordersApi.injectEndpoints({
  endpoints: (build) => ({
    placeOrders: build.mutation<{ items: Order[] }, Checkout & { key: string }>({
      query: ({ key, ...data }) => ({
        url: '/orders',
        method: 'POST',
        headers: { 'Idempotency-Key': key },
        data,
      }),
      invalidatesTags: ['Listing', 'Order'],
      onQueryStarted: whenAnswered(({ items }) => fileOrders(items)),
    }),
    cancelOrder: build.mutation<Order, string>({
      query: (id) => ({ url: recordUrl('/orders', id, 'cancel'), method: 'POST' }),
      invalidatesTags: ['Listing', 'Order'],
      onQueryStarted: whenAnswered((order) => fileOrders([order])),
    }),
  }),
});
