import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Bone, RowsSkeleton } from '@/components/skeleton';
import { usePolling } from '@/hooks/use-fresh';
import { useListingQuery } from '../../availability-api';
import { useWeeks } from '../../hooks/use-weeks';
import { FavouriteButton } from '../components/favourite-button';
import { ListingDetails, HERO_HEIGHT } from '../components/listing-details';

export function ListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { thisWeek, listings, refetch } = useWeeks();
  // The week's list holds all of a listing, so it opens at once, and offline too.
  const listed = listings.find((each) => each.id === id);
  const alone = useListingQuery(listed ? skipToken : id, usePolling());
  const query = listed ? { ...thisWeek.query, currentData: listed, refetch } : alone;
  const listing = query.currentData;

  return (
    <Screen
      back
      title={listing?.species ?? 'Listing'}
      action={listing && <FavouriteButton species={listing.species} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded
        query={query}
        what="this listing"
        skeleton={<RowsSkeleton slabs={[1, 3]} lead={<Bone height={HERO_HEIGHT} />} />}
      >
        {(found) => <ListingDetails key={found.id} listing={found} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
