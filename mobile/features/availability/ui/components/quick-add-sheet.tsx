import { formatUnitPrice } from '@tidecall/domain/money';
import { remainingQty } from '@tidecall/domain/ordering';
import { formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatDay } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { FieldNote } from '@/components/field-note';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { linesRemoved } from '@/features/cart/cart-slice';
import { useStoreDispatch } from '@/store/hooks';
import { useQuantityDraft } from '../../hooks/use-quantity-draft';
import { DraftStepper } from './draft-stepper';

export function QuickAddSheet({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose: () => void;
}): ReactNode {
  const dispatch = useStoreDispatch();
  const draft = useQuantityDraft(listing, onClose);
  const { unit } = listing;

  const remove = (): void => {
    dispatch(linesRemoved([listing.id]));
    onClose();
  };

  return (
    <Sheet
      title={draft.inCart ? 'In your cart' : 'Add to cart'}
      onClose={onClose}
      footer={
        <>
          {draft.inCart && <Button kind="caution" label="Remove" onPress={remove} />}
          <Button fill label={draft.label} disabled={Boolean(draft.problem)} onPress={draft.save} />
        </>
      }
    >
      <SpeciesRow
        of={listing}
        details={[`${listing.form} · Arrives ${formatDay(listing.deliveryDate)}`]}
      >
        <Text variant="strong" colour="brand">
          {formatUnitPrice(listing.pricePerUnit, unit)}
        </Text>
      </SpeciesRow>
      <Column gap="s">
        <DraftStepper large listing={listing} draft={draft} />
        <FieldNote
          error={draft.problem}
          hint={`${formatQty(remainingQty(listing), unit)} left, in steps of ${formatQty(listing.increment, unit)}`}
        />
      </Column>
    </Sheet>
  );
}
