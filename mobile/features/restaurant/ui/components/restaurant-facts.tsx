import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { AREA_NAMES, WINDOW_WORDS } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Abreast } from '@/components/abreast';
import { ContactFact } from '@/components/contact-fact';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { OrderingSwitch } from './ordering-switch';

export function RestaurantFacts({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { address, area, postalCode, deliveryWindow, deliveryNotes, ownerContact } = restaurant;
  return (
    <Abreast least={380} gap="s">
      <Slab style={styles.level}>
        {ownerContact !== null && <OrderingSwitch restaurant={restaurant} />}
        <Fact
          icon="location-outline"
          label={`Deliver ${WINDOW_WORDS[deliveryWindow].phrase}`}
          value={`${address}, ${AREA_NAMES[area]} ${postalCode}`}
        />
        {deliveryNotes !== null && (
          <Fact icon="reader-outline" label="For the driver" value={deliveryNotes} />
        )}
      </Slab>
      <Slab style={styles.level}>
        <ContactFact contact={restaurant.phone} label="Kitchen" />
        <ContactFact contact={ownerContact} label={restaurant.ownerName ?? 'Buyer'} />
        <ContactFact contact={restaurant.billingEmail} label="Billing" />
      </Slab>
    </Abreast>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 } });
