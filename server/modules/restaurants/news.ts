import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { AREA_NAMES } from '@tidecall/domain/service-area';
import type { News } from '../notices/notify';

export function restaurantJoined(restaurant: Restaurant): News {
  const { id, name, area, address, postalCode, billingEmail } = restaurant;
  return {
    to: 'operators',
    record: { type: 'restaurant', id },
    subject: `New restaurant: ${name}`,
    message: `${name} in ${AREA_NAMES[area]} has joined, and can now order on credit.`,
    facts: [
      { label: 'Address', value: `${address}, ${postalCode}` },
      { label: 'Billing', value: billingEmail },
    ],
  };
}

export function orderingSwitched(
  { id, name }: Pick<Restaurant, 'id' | 'name'>,
  paused: boolean,
): News {
  return {
    to: { restaurantId: id },
    record: null,
    subject: paused ? 'Ordering is paused' : 'You can order again',
    message: paused
      ? `The market has paused new orders from ${name}. Orders already placed stand. Please contact us.`
      : `The market is taking orders from ${name} again.`,
  };
}
