import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { AREA_NAMES, WINDOW_WORDS } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';

export function DeliverTo({
  restaurant,
  onPress,
}: {
  restaurant?: Restaurant;
  onPress?: () => void;
}): ReactNode {
  if (!restaurant) return null;
  return (
    <Slab>
      <Fact
        icon="location-outline"
        label={`Deliver to, ${WINDOW_WORDS[restaurant.deliveryWindow].phrase}`}
        value={`${restaurant.address}, ${AREA_NAMES[restaurant.area]}`}
        onPress={onPress}
      />
    </Slab>
  );
}
