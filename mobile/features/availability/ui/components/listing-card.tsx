import { formatUnitPrice } from '@tidecall/domain/money';
import { isOrderable, supplyOf } from '@tidecall/domain/ordering';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import type { Day } from '@tidecall/domain/calendar';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useClock } from '@/hooks/use-clock';
import { FavouriteButton } from './favourite-button';
import { SUPPLY_COLOURS, supplyWords, UnitPrice } from './listing-figures';
import { ListingPicture } from './listing-picture';
import { QUICK_ADD_WIDTH, QuickAddButton } from './quick-add-button';

export const CARD_PICTURE_HEIGHT = 128;

interface Props {
  listing: Listing;
  today: Day;
  onOpen: (id: string) => void;
  onAdd: (id: string) => void;
}

export const ListingCard = memo(function ListingCard({
  listing,
  today,
  onOpen,
  onAdd,
}: Props): ReactNode {
  const supply = useClock((now) => supplyOf(listing, now));
  const open = isOrderable(supply);
  const left = supplyWords(listing, supply);
  const details = [
    listing.form,
    `${listing.harvestMethod} · ${listing.region}`,
    `Harvest ${formatDay(listing.harvestDay)}`,
  ];
  // It gives the cutoff and not the countdown, so that what is read aloud holds still.
  const spoken = [
    listing.species,
    ...details,
    formatUnitPrice(listing.pricePerUnit, listing.unit),
    left,
    ...(open ? [`Order by ${formatCutoff(Date.parse(listing.cutoffAt), today)}`] : []),
  ];

  return (
    <View testID="listing-card" style={styles.card}>
      <Touch
        role="link"
        aria-label={spoken.join('. ')}
        onPress={() => onOpen(listing.id)}
        style={styles.body}
      >
        <ListingPicture listing={listing} supply={supply} height={CARD_PICTURE_HEIGHT} />
        <Text
          variant="strong"
          colour={open ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.name}
        >
          {listing.species}
        </Text>
        <Text variant="caption" colour="muted" style={styles.details}>
          {details.join('\n')}
        </Text>
        <View style={[styles.figures, open && styles.besideButton]}>
          <UnitPrice listing={listing} colour={open ? 'brand' : 'muted'} />
          <Text variant="label" colour={SUPPLY_COLOURS[supply]}>
            {left}
          </Text>
        </View>
      </Touch>
      <FavouriteButton species={listing.species} colour="muted" style={styles.heart} />
      {open && <QuickAddButton listing={listing} onPress={() => onAdd(listing.id)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: SPACE.m / 2, marginBottom: 20 },
  body: { flexGrow: 1, borderRadius: RADIUS.chip },
  name: { marginTop: SPACE.s, marginRight: SPACE.xl + SPACE.xs },
  details: { flexGrow: 1, marginBottom: SPACE.xs },
  figures: { minHeight: TARGET, justifyContent: 'center' },
  besideButton: { paddingRight: QUICK_ADD_WIDTH },
  heart: { position: 'absolute', right: -SPACE.m / 2, top: CARD_PICTURE_HEIGHT - SPACE.xs },
});
