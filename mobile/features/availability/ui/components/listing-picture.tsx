import { isOrderable, type Supply } from '@tidecall/domain/ordering';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Countdown } from '@/components/countdown';
import { SpeciesTile } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { RADIUS, SPACE } from '@/constants/theme';

interface Props {
  listing: Listing;
  supply: Supply;
  height: number;
}

export function ListingPicture({ listing, supply, height }: Props): ReactNode {
  const open = isOrderable(supply);
  return (
    <View>
      <SpeciesTile of={listing} style={[styles.tile, { height }, !open && styles.faded]} />
      {open && <Countdown cutoffAt={listing.cutoffAt} calm="plain" style={styles.tag} />}
      {supply === 'sold_out' && <Tag label="Sold out" tone="inverse" style={styles.tag} />}
      {supply === 'closed' && (
        <Tag label="Closed" tone="plain" icon="lock-closed-outline" style={styles.tag} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', padding: SPACE.xs, paddingTop: 28, borderRadius: RADIUS.well },
  faded: { opacity: 0.4 },
  tag: { position: 'absolute', top: 6, left: 6, maxWidth: '94%', borderRadius: RADIUS.well - 6 },
});
