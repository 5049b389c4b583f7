import { skipToken } from '@reduxjs/toolkit/query/react';
import { answerDeadline } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatCutoff, formatLongDay, formatMoment } from '@tidecall/domain/time-words';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { HarvesterSlab } from '@/features/harvesters/ui/components/harvester-slab';
import { useListingOrdersQuery } from '@/features/listings/listings-api';
import { SharesSlab } from '@/features/listings/ui/components/shares-slab';
import { useSeen } from '@/features/notices/hooks/use-news';
import { SellerSlab } from '@/features/settings/ui/components/seller-slab';
import { useToday } from '@/hooks/use-clock';
import { usePolling } from '@/hooks/use-fresh';
import { useRequest } from '../../hooks/use-records';
import { useRole } from '../../hooks/use-role';
import { AnswerSheet } from '../components/answer-sheet';
import { RequestActions } from '../components/request-actions';
import { RequestSummary } from '../components/request-summary';

function RequestFacts({ request }: { request: HarvestRequest }): ReactNode {
  const today = useToday();
  const role = useRole();
  const { area, method, vessel } = request.catchDefaults;
  const moment = (instant: string): string => formatMoment(Date.parse(instant), today);
  return (
    <Slab>
      {request.status === 'pending' && (
        <Fact
          icon="time-outline"
          label="Answer by"
          value={formatCutoff(answerDeadline(request), today)}
        />
      )}
      <Fact icon="calendar-outline" label="Harvest day" value={formatLongDay(request.harvestDay)} />
      <Fact
        icon="location-outline"
        label="Listed as"
        value={`${method}, ${area}`}
        onPress={
          role === 'operator' ? () => router.navigate(`/listings/${request.listingId}`) : undefined
        }
      />
      <Fact icon="boat-outline" label={request.harvesterName} value={vessel} />
      <Fact icon="paper-plane-outline" label="Requested" value={moment(request.sentAt)} />
      {request.answeredAt !== null && (
        <Fact icon="checkmark-outline" label="Answered" value={moment(request.answeredAt)} />
      )}
    </Slab>
  );
}

export function RequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequest(id);
  const role = useRole();
  const [answering, setAnswering] = useState(false);
  // Only an operator may know which restaurants are behind a request.
  const listingId = role === 'operator' ? query.currentData?.listingId : undefined;
  const orders = useListingOrdersQuery(listingId ?? skipToken, usePolling());
  useSeen('request', id);

  const harvester = orders.currentData?.harvester;

  return (
    <Screen back title="Harvest request" updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="this request" skeleton={<RowsSkeleton slabs={[2, 4]} />}>
        {(request) => (
          <>
            <Slabs
              aside={
                <>
                  {harvester && <HarvesterSlab harvester={harvester} />}
                  <RequestFacts request={request} />
                  {role === 'harvester' && <SellerSlab />}
                </>
              }
              onRefresh={query.refetch}
            >
              <Slab>
                <RequestSummary request={request} />
                <RequestActions request={request} onAnswer={() => setAnswering(true)} />
              </Slab>
              {role === 'operator' && (
                <Loaded query={orders} what="its orders" skeleton={<RowsSkeleton slabs={[2]} />}>
                  {({ items }) => <SharesSlab lines={items} unit={request.unit} />}
                </Loaded>
              )}
            </Slabs>
            {answering && <AnswerSheet request={request} onClose={() => setAnswering(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
