import { dayOf } from '@tidecall/domain/calendar';
import { formatUnitPrice } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Order } from '@tidecall/domain/schemas/orders';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import type { News } from '../notices/notify';

/** Addresses news of an order to its restaurant. */
export function toBuyerOf(line: {
  orderId: string;
  restaurantId: string;
}): Pick<News, 'to' | 'record'> {
  return { to: { restaurantId: line.restaurantId }, record: { type: 'order', id: line.orderId } };
}

function aboutOrder({ id, restaurantId, lines }: Order): Pick<News, 'to' | 'record' | 'facts'> {
  return {
    ...toBuyerOf({ orderId: id, restaurantId }),
    facts: lines.map(({ species, requestedQty, unit, unitPrice }) => ({
      label: species,
      value: `${formatQty(requestedQty, unit)} at ${formatUnitPrice(unitPrice, unit)}`,
    })),
  };
}

export function orderPlaced(order: Order): News {
  const cutoff = formatCutoff(Date.parse(order.cutoffAt), dayOf(Date.parse(order.createdAt)));
  const delivery = formatDay(order.deliveryDate);
  return {
    ...aboutOrder(order),
    subject: `Order ${order.number} placed`,
    message: `We have your order ${order.number}, for delivery on ${delivery}. You can cancel it until ${cutoff}.`,
  };
}

export function orderCancelledByMarket(order: Order): News {
  const delivery = formatDay(order.deliveryDate);
  return {
    ...aboutOrder(order),
    subject: `Order ${order.number} cancelled`,
    message: `The market has cancelled your order ${order.number} for ${delivery}. You will not be charged for it.`,
  };
}
