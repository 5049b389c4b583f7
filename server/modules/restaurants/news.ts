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
