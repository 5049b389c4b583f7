import { formatContact } from '@tidecall/domain/contact';
import type { StuckLetter } from '@tidecall/domain/schemas/letters';
import { useState, type ReactNode } from 'react';
import { TextButton } from '@/components/button';
import { ChangeSheet } from '@/components/change-sheet';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { usePolling } from '@/hooks/use-fresh';
import { useOnline } from '@/hooks/use-online';
import { announce } from '@/services/announce';
import { itemsOf } from '@/store/paging';
import {
  useDiscardLetterMutation,
  useRetryLettersMutation,
  useStuckLettersInfiniteQuery,
} from '../../unsent-api';
import { LetterSlab } from '../components/letter-slab';

const EMPTY = {
  picture: 'bell',
  title: 'All mail has gone',
  message: 'Any that cannot be sent waits here, with the reason, and is tried again by itself.',
} as const;

export function UnsentScreen(): ReactNode {
  const online = useOnline();
  const query = useStuckLettersInfiniteQuery(undefined, usePolling());
  const [retryLetters, retrying] = useRetryLettersMutation();
  const [discardLetter] = useDiscardLetterMutation();
  const [unwanted, setUnwanted] = useState<StuckLetter>();

  const tryAll = itemsOf(query.currentData).length > 1 && (
    <TextButton
      label="Try all"
      disabled={!online || retrying.isLoading}
      onPress={() =>
        announce(retryLetters(), 'Trying them all. Those that go will leave the list.')
      }
    />
  );
  return (
    <Screen back="/more" title="Unsent mail" action={tryAll} updatedAt={query.fulfilledTimeStamp}>
      <PagedSlabs query={query} what="the unsent mail" empty={EMPTY}>
        {(letter) => <LetterSlab letter={letter} onDiscard={() => setUnwanted(letter)} />}
      </PagedSlabs>
      {unwanted && (
        <ChangeSheet
          title="Discard this message?"
          message={`It will never be sent to ${formatContact(unwanted.recipient)}. What it tells of stays in the app.`}
          keepLabel="Keep trying"
          confirmLabel="Discard"
          change={() => discardLetter(unwanted.id)}
          done="Discarded."
          onClose={() => setUnwanted(undefined)}
        />
      )}
    </Screen>
  );
}
