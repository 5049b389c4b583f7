import { addDays } from '@tidecall/domain/calendar';
import type { Week } from '@tidecall/domain/schemas/listings';
import { formatWeek } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { useOfflineHint } from '@/hooks/use-offline-hint';
import { toast } from '@/services/toast';
import { useCopyLastWeekMutation } from '../../listings-api';
import { PublishSheet } from './publish-sheet';

export function WeekActions({ week: { weekStart, items } }: { week: Week }): ReactNode {
  const offline = useOfflineHint();
  const [copyLastWeek, { isLoading }] = useCopyLastWeekMutation();
  const [publishing, setPublishing] = useState(false);
  const draftCount = items.filter(({ status }) => status === 'draft').length;

  const copy = async (): Promise<void> => {
    const { data } = await copyLastWeek(weekStart);
    if (!data) return;
    const source = formatWeek(addDays(weekStart, -7));
    if (data.copiedCount > 0)
      toast.success(`${countOf(data.copiedCount, 'draft')} made from ${source}.`);
    else if (data.alreadyThereCount > 0) toast.info(`All of ${source} is here already.`);
    else toast.info(`${source} has no listings to copy.`);
  };

  return (
    <ActionBar hint={offline}>
      <Button
        fill
        kind="secondary"
        label="Copy last week"
        busy={isLoading}
        disabled={Boolean(offline)}
        onPress={copy}
      />
      <Button
        fill
        label={draftCount > 0 ? `Publish ${countOf(draftCount, 'draft')}` : 'No drafts'}
        disabled={Boolean(offline) || draftCount === 0}
        onPress={() => setPublishing(true)}
      />
      {publishing && (
        <PublishSheet
          week={weekStart}
          draftCount={draftCount}
          onClose={() => setPublishing(false)}
        />
      )}
    </ActionBar>
  );
}
