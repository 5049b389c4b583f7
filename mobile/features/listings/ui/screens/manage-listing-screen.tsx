import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Tag } from '@/components/tag';
import { requestTag } from '@/features/harvest/request-words';
import { HarvesterSlab } from '@/features/harvesters/ui/components/harvester-slab';
import { usePolling } from '@/hooks/use-fresh';
import { useListing } from '../../hooks/use-listing';
import { STATUS_TAGS } from '../../listing-words';
import { useListingOrdersQuery } from '../../listings-api';
import { ListingActions } from '../components/listing-actions';
import { ListingSummary } from '../components/listing-summary';
import { MovesSlab } from '../components/moves-slab';
import { SharesSlab } from '../components/shares-slab';

function RequestLink({ request }: { request: HarvestRequest }): ReactNode {
  return (
    <Slab>
      <Fact
        icon="paper-plane-outline"
        label={`Harvest request for ${formatQty(request.totalQty, request.unit)}`}
        value={requestTag(request, 'operator').label}
        onPress={() => router.navigate(`/request/${request.id}`)}
      />
    </Slab>
  );
}

function Details({
  listing,
  onRefresh,
}: {
  listing: Listing;
  onRefresh: () => unknown;
}): ReactNode {
  const query = useListingOrdersQuery(listing.id, usePolling());
  const orders = query.currentData;
  const aside = orders ? (
    <>
      <MovesSlab listing={listing} orders={orders} />
      <HarvesterSlab harvester={orders.harvester} />
    </>
  ) : (
    !query.error && <RowsSkeleton slabs={[3, 2]} />
  );
  return (
    <>
      <Slabs aside={aside} onRefresh={() => Promise.all([onRefresh(), query.refetch()])}>
        <ListingSummary listing={listing} />
        {orders?.request && <RequestLink request={orders.request} />}
        <Loaded query={query} what="its orders" skeleton={<RowsSkeleton slabs={[1]} />}>
          {({ items }) =>
            listing.status !== 'draft' && <SharesSlab lines={items} unit={listing.unit} />
          }
        </Loaded>
      </Slabs>
      <ListingActions listing={listing} vetted={orders?.harvester.vetted ?? true} />
    </>
  );
}

export function ManageListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const listing = query.currentData;
  return (
    <Screen
      back
      title={listing?.species ?? 'Listing'}
      action={listing && <Tag {...STATUS_TAGS[listing.status]} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this listing" skeleton={<RowsSkeleton slabs={[3, 1, 2]} />}>
        {(found) => <Details key={found.id} listing={found} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
