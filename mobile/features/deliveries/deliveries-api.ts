import type { Action } from '@reduxjs/toolkit';
import type { Day } from '@tidecall/domain/calendar';
import { stopState } from '@tidecall/domain/delivery-rules';
import type {
  Delivery,
  NewDelivery,
  Round,
  Stop,
  StopKey,
} from '@tidecall/domain/schemas/deliveries';
import { api, recordUrl } from '@/store/api';

const deliveriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    round: build.query<Round, Day>({
      query: (day) => ({ url: '/deliveries', params: { day } }),
      providesTags: ['Order'],
    }),
    stop: build.query<Stop, StopKey>({
      query: ({ day, restaurantId }) => ({
        url: recordUrl(recordUrl('/deliveries', day), restaurantId),
      }),
      providesTags: ['Order'],
    }),
    recordDelivery: build.mutation<Delivery, NewDelivery>({
      query: (data) => ({ url: '/deliveries', method: 'POST', data }),
      invalidatesTags: ['Order', 'Invoice', 'Request'],
    }),
    undoDelivery: build.mutation<unknown, string>({
      query: (id) => ({ url: recordUrl('/orders', id, 'undo-delivery'), method: 'POST' }),
      invalidatesTags: ['Order', 'Request'],
    }),
  }),
});

export const { useRoundQuery, useStopQuery, useRecordDeliveryMutation, useUndoDeliveryMutation } =
  deliveriesApi;
export const useListedStops = deliveriesApi.endpoints.round.useQueryState;

/** Shows deliveries on their stop at once, since the van may lose its signal before the next read. */
export function fileDeliveries(stop: Stop, made: readonly Delivery[]): Action {
  const orders = stop.orders.map(
    (order) => made.find((each) => each.order.id === order.id)?.order ?? order,
  );
  const invoices = [...stop.invoices, ...made.flatMap(({ invoice }) => invoice ?? [])];
  return deliveriesApi.util.upsertQueryEntries([
    {
      endpointName: 'stop',
      arg: { day: stop.day, restaurantId: stop.restaurant.id },
      value: { ...stop, orders, invoices, state: stopState(orders) },
    },
  ]);
}
