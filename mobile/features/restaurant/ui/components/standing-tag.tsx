import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { ReactNode } from 'react';
import { Tag } from '@/components/tag';

/** Marks a restaurant that cannot order. */
export function StandingTag({ restaurant }: { restaurant: Restaurant }): ReactNode {
  if (restaurant.ownerContact === null) return <Tag label="Account closed" tone="quiet" />;
  return restaurant.orderingPaused && <Tag label="Paused" tone="warning" />;
}
