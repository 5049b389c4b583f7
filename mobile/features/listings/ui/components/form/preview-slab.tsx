import type { Listing } from '@tidecall/domain/schemas/listings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldNote } from '@/components/field-note';
import { Column } from '@/components/layout';
import { Bone } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { SpeciesTile } from '@/components/species-tile';
import { Heading, Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import {
  CARD_PICTURE_HEIGHT,
  ListingCard,
} from '@/features/availability/ui/components/listing-card';
import { useToday } from '@/hooks/use-clock';
import { toast } from '@/services/toast';
import type { ListingFormProps } from '../../../hooks/use-listing-form';
import { previewOf } from '../../../typed-listing';

const explain = (): void => toast.info('This is a preview. Restaurants order from here.');

export function PreviewSlab({
  form,
  stored,
}: Pick<ListingFormProps, 'form'> & { stored?: Listing }): ReactNode {
  const today = useToday();
  const typed = useWatch({ control: form.control, compute: (values) => ({ ...values }) });
  const listing = previewOf(typed, today, stored?.reservedQty);
  const { species, category } = typed;

  return (
    <Slab>
      <Heading>What restaurants see</Heading>
      <View style={styles.card}>
        {listing ? (
          <ListingCard listing={listing} today={today} onOpen={explain} onAdd={explain} />
        ) : (
          <Column gap="s" style={styles.sketch}>
            {category ? (
              <SpeciesTile of={{ species, category }} style={styles.picture} />
            ) : (
              <Bone height={CARD_PICTURE_HEIGHT} />
            )}
            {species ? <Text variant="strong">{species}</Text> : <Bone width="65%" height={20} />}
            <FieldNote hint="The card fills in once it has a price, an estimate and its dates." />
          </Column>
        )}
      </View>
    </Slab>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: 220 },
  sketch: { marginHorizontal: SPACE.m / 2, marginBottom: SPACE.l },
  picture: {
    width: '100%',
    height: CARD_PICTURE_HEIGHT,
    padding: SPACE.l,
    borderRadius: RADIUS.well,
  },
});
