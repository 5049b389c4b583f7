import type { Checkout, Order } from '@tidecall/domain/schemas/orders';
import { api, recordUrl, whenAnswered } from '@/store/api';

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    order: build.query<Order, string>({
      query: (id) => ({ url: recordUrl('/orders', id) }),
      providesTags: ['Order'],
    }),
  }),
});

/** Files orders that came with another answer, so that each opens at once, and offline too. */
const fileOrders = (orders: Order[]) =>
  ordersApi.util.upsertQueryEntries(
    orders.map((value) => ({ endpointName: 'order', arg: value.id, value })),
  );

export const { useOrderQuery, usePlaceOrdersMutation, useCancelOrderMutation } =
  ordersApi.injectEndpoints({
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
