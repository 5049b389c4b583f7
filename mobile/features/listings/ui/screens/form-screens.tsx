import { addDays, type Day } from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { useToday } from '@/hooks/use-clock';
import { serverNow } from '@/services/clock';
import { useListing } from '../../hooks/use-listing';
import { useWeekParam } from '../../hooks/use-week-param';
import { freshListing, typedListing } from '../../typed-listing';
import { ListingForm } from '../components/form/listing-form';

function FreshForm({ from, like }: { from?: Day; like?: Listing }): ReactNode {
  const [start] = useState(() => freshListing(serverNow(), from, like));
  return <ListingForm start={start} />;
}

function FromListing({
  title,
  children,
}: {
  title: string;
  children: (listing: Listing) => ReactNode;
}): ReactNode {
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen back title={title} updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="this listing" skeleton={<RowsSkeleton slabs={[4, 3]} />}>
        {children}
      </Loaded>
    </Screen>
  );
}

export function NewListingScreen(): ReactNode {
  return (
    <Screen back title="New listing">
      <FreshForm from={useWeekParam()} />
    </Screen>
  );
}

/** While a listing still takes orders, another for the same day would be its twin. */
function dayToListAgain({ status, harvestDay }: Listing): Day {
  return status === 'published' ? addDays(harvestDay, 7) : harvestDay;
}

export function ListAgainScreen(): ReactNode {
  return (
    <FromListing title="New listing">
      {(listing) => <FreshForm key={listing.id} from={dayToListAgain(listing)} like={listing} />}
    </FromListing>
  );
}

export function EditListingScreen(): ReactNode {
  const today = useToday();
  return (
    <FromListing title="Edit listing">
      {(listing) => (
        <ListingForm key={listing.id} start={typedListing(listing, today)} stored={listing} />
      )}
    </FromListing>
  );
}
