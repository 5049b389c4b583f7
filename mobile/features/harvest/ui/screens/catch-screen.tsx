import { dayOf } from '@tidecall/domain/calendar';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import { formatLongDay, formatTime } from '@tidecall/domain/time-words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Fact } from '@/components/fact';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Bone, RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { useLot, useRequest } from '../../hooks/use-records';
import { DeckButton } from '../components/deck-button';
import { HaulRow } from '../components/haul-row';
import { ToteLabel } from '../components/tote-label';

function CatchFacts({ lot }: { lot: Lot }): ReactNode {
  const at = Date.parse(lot.harvestedAt);
  return (
    <Slab>
      <Fact
        icon="calendar-outline"
        label={`Harvested at ${formatTime(at)}`}
        value={formatLongDay(dayOf(at))}
      />
      <Fact icon="location-outline" label="Area" value={lot.area} />
      <Fact icon="fish-outline" label="Method" value={lot.method} />
      <Fact icon="boat-outline" label={lot.harvesterName} value={lot.vessel} />
    </Slab>
  );
}

export function CatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLot(id);
  // So that a correction can be opened out of signal.
  useRequest(query.currentData?.requestId);
  return (
    <Screen back title="Catch" updatedAt={query.fulfilledTimeStamp}>
      <Loaded
        query={query}
        what="this catch"
        skeleton={<RowsSkeleton slabs={[1, 4]} lead={<Bone height={160} />} />}
      >
        {(lot) => (
          <>
            <Slabs aside={<CatchFacts lot={lot} />} onRefresh={query.refetch}>
              <Slab>
                <ToteLabel code={lot.code} />
                <HaulRow of={lot} qty={lot.actualQty} details={[lot.form]} />
              </Slab>
            </Slabs>
            <ActionBar>
              <DeckButton
                kind="secondary"
                icon="create-outline"
                label="Make a correction"
                onPress={() => router.navigate(`/catch/${id}/correct`)}
              />
            </ActionBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
