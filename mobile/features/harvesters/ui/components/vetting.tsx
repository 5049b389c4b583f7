import type { Harvester, Unvetting } from '@tidecall/domain/schemas/harvesters';
import { countOf } from '@tidecall/domain/words';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { toast } from '@/services/toast';
import { useChangeHarvesterMutation, useUnvettingQuery } from '../../harvesters-api';
import { VettedToggle } from './vetted-toggle';

function consequenceOf({ listingCount, restaurantCount }: Unvetting): string {
  if (listingCount === 0) return 'No listing will be withdrawn, and no restaurant told.';
  const told =
    restaurantCount > 0
      ? `${countOf(restaurantCount, 'restaurant')} will be told.`
      : 'No restaurant has ordered yet.';
  return `${countOf(listingCount, 'listing')} will be withdrawn for good. ${told}`;
}

/** The switch of a harvester on record. It acts at once, and says first what unvetting would cost. */
export function Vetting({ harvester }: { harvester: Harvester }): ReactNode {
  const { id, publicName } = harvester;
  const [asking, setAsking] = useState(false);
  const [change, { isLoading }] = useChangeHarvesterMutation();
  const {
    currentData: cost,
    error,
    isFetching,
    refetch,
  } = useUnvettingQuery(asking ? id : skipToken);

  const setVetted = async (vetted: boolean): Promise<void> => {
    if ((await change({ id, vetted })).error) return;
    toast.success(`${publicName} is ${vetted ? 'vetted' : 'no longer vetted'}.`);
    setAsking(false);
  };

  return (
    <>
      <VettedToggle
        on={harvester.vetted}
        busy={isLoading}
        onChange={(on) => (on ? setVetted(true) : setAsking(true))}
      />
      {asking && (
        <ConfirmSheet
          title={`Unvet ${publicName}?`}
          message={cost ? consequenceOf(cost) : (error?.message ?? 'Counting their listings…')}
          keepLabel="Keep vetted"
          confirmLabel={error && !cost ? 'Retry' : 'Unvet'}
          busy={isLoading || isFetching}
          onConfirm={() => (cost ? setVetted(false) : refetch())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
