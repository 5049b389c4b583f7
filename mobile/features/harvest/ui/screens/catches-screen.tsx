import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { useRefetchOnReturn } from '@/hooks/use-fresh';
import { useLotsInfiniteQuery } from '../../harvest-api';
import { LotSlab } from '../components/lot-slab';

const EMPTY = {
  picture: 'crate',
  title: 'No catches yet',
  message: 'Record a catch on one of your requests, and its lot is kept here.',
  children: <Button label="See requests" onPress={() => router.navigate('/requests')} />,
} as const;

export function CatchesScreen(): ReactNode {
  const query = useLotsInfiniteQuery();
  useRefetchOnReturn(query.refetch);
  return (
    <Screen title="Catches" updatedAt={query.fulfilledTimeStamp}>
      <PagedSlabs query={query} what="your catches" empty={EMPTY}>
        {(lot) => <LotSlab lot={lot} />}
      </PagedSlabs>
    </Screen>
  );
}
