import type { Day } from '@tidecall/domain/calendar';
import type { WeekPublication } from '@tidecall/domain/schemas/listings';
import { formatDay, formatWeek } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FieldNote } from '@/components/field-note';
import { Icon } from '@/components/icon';
import { RowLink } from '@/components/row-link';
import { Sheet } from '@/components/sheet';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { toast } from '@/services/toast';
import { usePublishDraftsMutation } from '../../listings-api';

// A sheet draws all its rows at once. The week's own list gives each reason too.
const MOST_ROWS = 50;

function HeldSheet({
  held,
  onClose,
}: Pick<WeekPublication, 'held'> & { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title={`${countOf(held.length, 'draft')} not published`}
      footer={<Button fill kind="secondary" label="Leave for now" onPress={onClose} />}
      onClose={onClose}
    >
      {held.slice(0, MOST_ROWS).map(({ listing, field, message }) => (
        <RowLink
          key={listing.id}
          to={
            field === 'harvesterId'
              ? `/harvesters/${listing.harvesterId}`
              : `/listings/${listing.id}/edit`
          }
          onLeave={onClose}
        >
          <SpeciesRow
            of={listing}
            details={[`${formatDay(listing.harvestDay)} · ${listing.harvesterName}`]}
            trailing={<Icon name="chevron-forward" colour="muted" />}
          >
            <Text variant="label" colour="warning">
              {message}
            </Text>
          </SpeciesRow>
        </RowLink>
      ))}
      {held.length > MOST_ROWS && (
        <Text colour="muted">The rest are under Draft, each with its reason.</Text>
      )}
    </Sheet>
  );
}

interface Props {
  week: Day;
  draftCount: number;
  onClose: () => void;
}

export function PublishSheet({ week, draftCount, onClose }: Props): ReactNode {
  const [publishDrafts, { data: outcome, isLoading, error }] = usePublishDraftsMutation();

  const publish = async (): Promise<void> => {
    const { data } = await publishDrafts(week);
    if (data?.publishedCount)
      toast.success(`${countOf(data.publishedCount, 'listing')} published.`);
    if (data?.held.length === 0) onClose();
  };

  if (outcome?.held.length) return <HeldSheet held={outcome.held} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={`Publish ${countOf(draftCount, 'draft')} for ${formatWeek(week)}?`}
      message="Restaurants see this week and next. If a draft cannot be published, we'll say why."
      kind="primary"
      keepLabel="Not yet"
      confirmLabel="Publish"
      busy={isLoading}
      onConfirm={publish}
      onClose={onClose}
    >
      <FieldNote error={error?.message} />
    </ConfirmSheet>
  );
}
