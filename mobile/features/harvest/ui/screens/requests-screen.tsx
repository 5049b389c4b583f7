import { useState, type ReactNode } from 'react';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { Bell } from '@/features/notices/ui/components/bell';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { itemsOf } from '@/store/paging';
import { useOpenRequestsInfiniteQuery, useOwnListingsQuery } from '../../harvest-api';
import { AnswerSheet } from '../components/answer-sheet';
import { OpenListingsSlab } from '../components/open-listings-slab';
import { RequestSlab } from '../components/request-slab';

const EMPTY = {
  picture: 'buoy',
  title: 'No requests right now',
  message: "At each cutoff we add up the orders and send you one number. We'll tell you when.",
} as const;

export function RequestsScreen(): ReactNode {
  const polling = usePolling();
  const requests = useOpenRequestsInfiniteQuery(undefined, polling);
  const listings = useOwnListingsQuery(undefined, polling);
  const [answeringId, setAnsweringId] = useState<string>();
  const refetch = (): unknown => Promise.all([requests.refetch(), listings.refetch()]);
  useRefetchOnReturn(refetch);

  const open = listings.currentData?.items ?? [];
  const answering = itemsOf(requests.currentData).find(({ id }) => id === answeringId);
  return (
    <Screen title="Harvest requests" action={<Bell />} updatedAt={requests.fulfilledTimeStamp}>
      <PagedSlabs
        query={requests}
        what="your requests"
        empty={EMPTY}
        footer={open.length > 0 && <OpenListingsSlab listings={open} />}
        onRefresh={refetch}
      >
        {(request) => <RequestSlab request={request} onAnswer={setAnsweringId} />}
      </PagedSlabs>
      {answering && <AnswerSheet request={answering} onClose={() => setAnsweringId(undefined)} />}
    </Screen>
  );
}
