import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { AREA_NAMES } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { ContactFact } from '@/components/contact-fact';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { copy } from '@/services/clipboard';

/** How to find the kitchen and get in. */
export function DoorSlab({
  restaurant,
  when,
}: {
  restaurant: Restaurant;
  when: string;
}): ReactNode {
  const { address, area, postalCode, deliveryNotes, phone } = restaurant;
  const where = `${address}, ${AREA_NAMES[area]}`;
  return (
    <Slab>
      <Fact
        icon="location-outline"
        label={when}
        value={where}
        mark="copy-outline"
        onPress={() => copy('Address', `${where}, BC ${postalCode}`)}
      />
      {deliveryNotes !== null && (
        <Fact icon="chatbox-outline" label="Notes" value={deliveryNotes} />
      )}
      <ContactFact contact={phone} />
    </Slab>
  );
}
