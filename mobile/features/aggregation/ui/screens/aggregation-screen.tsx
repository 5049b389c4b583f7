import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { WithPanel } from '@/components/with-panel';
import { useDesk } from '@/features/desk/hooks/use-desk';
import { AnswerSheet } from '@/features/harvest/ui/components/answer-sheet';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { useWidthOf } from '@/hooks/use-width';
import { useAggregationQuery, useCutoffsInfiniteQuery } from '../../aggregation-api';
import { groupCutoffs } from '../../group-cutoffs';
import { CutoffSlab } from '../components/cutoff-slab';
import { NeedsSlab } from '../components/needs-slab';
import { NextCutoffBanner, NextCutoffSlab } from '../components/next-cutoff';
import { RequestCounts } from '../components/request-counts';

const EMPTY = {
  picture: 'buoy',
  title: 'No cutoff has passed yet',
  message:
    "At each cutoff, a listing's orders become one request to its harvester. Follow them here.",
} as const;

export function AggregationScreen(): ReactNode {
  const wide = useWidthOf('desktop');
  const polling = usePolling();
  const query = useAggregationQuery(undefined, polling);
  const entries = useCutoffsInfiniteQuery(undefined, polling);
  const nextStep = useDesk()?.firstStep ? 'Open your market' : 'See listings';
  const [answering, setAnswering] = useState<HarvestRequest>();
  const refetch = (): unknown => Promise.all([query.refetch(), entries.refetch()]);
  useRefetchOnReturn(refetch);

  const cutoffs = entries.currentData && groupCutoffs(entries.currentData);
  const next = query.currentData?.nextCutoff;
  const header = query.currentData && (
    <>
      <RequestCounts counts={query.currentData.counts} />
      {next && !wide && <NextCutoffBanner cutoff={next} />}
    </>
  );
  return (
    <Screen title="Aggregation" header={header} updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="the requests" skeleton={<RowsSkeleton slabs={[2, 3]} />}>
        {(overview) => (
          <WithPanel panel={next && wide && <NextCutoffSlab cutoff={next} />}>
            <PagedSlabs
              single
              query={{ ...entries, currentData: cutoffs }}
              what="past cutoffs"
              empty={{
                ...EMPTY,
                children: <Button label={nextStep} onPress={() => router.navigate('/listings')} />,
              }}
              header={
                overview.needCount > 0 && <NeedsSlab overview={overview} onAnswer={setAnswering} />
              }
              onRefresh={refetch}
            >
              {(cutoff) => <CutoffSlab cutoff={cutoff} />}
            </PagedSlabs>
          </WithPanel>
        )}
      </Loaded>
      {answering && <AnswerSheet request={answering} onClose={() => setAnswering(undefined)} />}
    </Screen>
  );
}
