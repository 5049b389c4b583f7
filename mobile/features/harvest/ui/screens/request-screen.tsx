import { answerDeadline } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatCutoff, formatLongDay, formatMoment } from '@tidecall/domain/time-words';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { useSeen } from '@/features/notices/hooks/use-news';
import { SellerSlab } from '@/features/settings/ui/components/seller-slab';
import { useToday } from '@/hooks/use-clock';
import { useRequest } from '../../hooks/use-records';
import { useRole } from '../../hooks/use-role';
import { AnswerSheet } from '../components/answer-sheet';
import { RequestActions } from '../components/request-actions';
import { RequestSummary } from '../components/request-summary';

function RequestFacts({ request }: { request: HarvestRequest }): ReactNode {
  const today = useToday();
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
      <Fact icon="location-outline" label="Listed as" value={`${method}, ${area}`} />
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
  useSeen('request', id);

  return (
    <Screen back title="Harvest request" updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="this request" skeleton={<RowsSkeleton slabs={[2, 4]} />}>
        {(request) => (
          <>
            <Slabs aside={role === 'harvester' && <SellerSlab />} onRefresh={query.refetch}>
              <Slab>
                <RequestSummary request={request} />
                <RequestActions request={request} onAnswer={() => setAnswering(true)} />
              </Slab>
              <RequestFacts request={request} />
            </Slabs>
            {answering && <AnswerSheet request={request} onClose={() => setAnswering(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
