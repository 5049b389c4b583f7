import type { StopKey } from '@tidecall/domain/schemas/deliveries';
import type { Href } from 'expo-router';

/** `again` is an order whose delivery is to be entered once more. */
export function stopPath({ day, restaurantId }: StopKey, again?: string): Href {
  return { pathname: '/stop/[id]', params: { id: restaurantId, day, again } };
}
