import { addDays, type Day } from '@tidecall/domain/calendar';
import type { Round } from '@tidecall/domain/schemas/deliveries';
import { formatDay, formatNearDay } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, TextButton } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { Pager } from '@/components/pager';
import { SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { useMarketQuery } from '@/features/session/session-api';
import { useToday } from '@/hooks/use-clock';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { useRoundQuery } from '../../deliveries-api';
import { useLinkedDay } from '../../hooks/use-linked-day';
import { RoundSlabs } from '../components/round-slabs';

function progressWords({ items }: Round): string {
  const done = items.filter(({ state }) => state === 'done').length;
  return items.length === 0 ? 'No stops' : `${done} of ${countOf(items.length, 'stop')} done`;
}

export function DeliveriesScreen(): ReactNode {
  const today = useToday();
  const day = useLinkedDay();
  const query = useRoundQuery(day, usePolling());
  useRefetchOnReturn(query.refetch);
  // So that a stop can total its invoice out of signal.
  useMarketQuery();
  // Today has no day in its address, and so moves on at midnight.
  const show = (next: Day): void => router.setParams({ day: next === today ? undefined : next });

  return (
    <Screen
      title="Deliveries"
      action={day !== today && <TextButton label="Today" onPress={() => show(today)} />}
      header={
        <Pager
          unit="day"
          title={formatNearDay(day, today)}
          detail={query.currentData && progressWords(query.currentData)}
          onStep={(direction) => show(addDays(day, direction))}
        />
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="the deliveries" skeleton={<RowsSkeleton slabs={[2, 1, 2]} />}>
        {({ items, nextDay }) =>
          items.length > 0 ? (
            <RoundSlabs key={day} stops={items} onRefresh={query.refetch} />
          ) : (
            <SceneSlab
              picture="van"
              title={day === today ? 'Nothing to deliver today' : 'No stops on this day'}
              message="Each order shows here on the day after its harvest."
              onRefresh={query.refetch}
            >
              {nextDay ? (
                <Button label={`See ${formatDay(nextDay)}`} onPress={() => show(nextDay)} />
              ) : (
                <Button label="See the listings" onPress={() => router.navigate('/listings')} />
              )}
            </SceneSlab>
          )
        }
      </Loaded>
    </Screen>
  );
}
