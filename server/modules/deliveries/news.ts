import type { Order } from '@tidecall/domain/schemas/orders';
import { formatDay } from '@tidecall/domain/time-words';
import type { News } from '../notices/notify';
import { toBuyerOf } from '../orders/news';

export function nothingDelivered({ id, restaurantId, number, deliveryDate }: Order): News {
  return {
    ...toBuyerOf({ orderId: id, restaurantId }),
    subject: `Order ${number}: nothing was delivered`,
    message: `None of order ${number} for ${formatDay(deliveryDate)} could be delivered. You are not charged for it.`,
  };
}

export function stillToCome({ id, restaurantId, number, deliveryDate }: Order): News {
  return {
    ...toBuyerOf({ orderId: id, restaurantId }),
    subject: `Order ${number} is still to come`,
    message: `The delivery of order ${number} for ${formatDay(deliveryDate)} was entered by mistake. It is still to come.`,
  };
}
