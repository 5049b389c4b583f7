import type { Listing } from '@tidecall/domain/schemas/listings';
import type { ComponentProps, ReactNode } from 'react';
import { Stepper } from '@/components/stepper';
import type { QuantityDraft } from '../../hooks/use-quantity-draft';

interface Props extends Pick<ComponentProps<typeof Stepper>, 'large' | 'style'> {
  listing: Listing;
  draft: QuantityDraft;
}

export function DraftStepper({ listing, draft, ...props }: Props): ReactNode {
  return (
    <Stepper
      {...props}
      label={listing.species}
      unit={listing.unit}
      step={listing.increment}
      text={draft.text}
      onChangeText={draft.setText}
      onSubmit={draft.save}
      invalid={draft.invalid}
    />
  );
}
