import { publishFault } from '@tidecall/domain/listing-rules';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { useClock } from '@/hooks/use-clock';
import { useOfflineHint } from '@/hooks/use-offline-hint';
import { announce } from '@/services/announce';
import { useSaveListingMutation } from '../../listings-api';

export function ListingActions({
  listing,
  vetted,
}: {
  listing: Listing;
  vetted: boolean;
}): ReactNode {
  const { id, species, status } = listing;
  const offline = useOfflineHint();
  const fault = useClock((now) => publishFault(listing, vetted, now)?.message ?? null);
  const [save, { isLoading }] = useSaveListingMutation();
  const edit = (): void => router.navigate(`/listings/${id}/edit`);

  if (status !== 'draft') {
    return (
      <ActionBar>
        <Button
          fill
          kind="secondary"
          label="List it again"
          onPress={() => router.navigate(`/listings/${id}/again`)}
        />
        {status !== 'withdrawn' && <Button fill label="Edit" onPress={edit} />}
      </ActionBar>
    );
  }
  const bar = fault ?? offline;
  return (
    <ActionBar hint={bar}>
      <Button fill kind="secondary" label="Edit" onPress={edit} />
      <Button
        fill
        label="Publish"
        busy={isLoading}
        disabled={Boolean(bar)}
        onPress={() => announce(save({ id, status: 'published' }), `${species} is published.`)}
      />
    </ActionBar>
  );
}
