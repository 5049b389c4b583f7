import { zodResolver } from '@hookform/resolvers/zod';
import { lockedTerms, type ListingTerms } from '@tidecall/domain/listing-rules';
import { listingFormSchema, type TypedListing } from '@tidecall/domain/schemas/listing-form';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { useLastCutoff } from '@/hooks/use-clock';
import { KEEP_TYPING } from '@/hooks/use-saving';
import { serverNow } from '@/services/clock';

export interface ListingFormProps {
  form: UseFormReturn<TypedListing, unknown, ListingTerms>;
  /** Why each field that cannot change cannot. */
  locks: Partial<Record<keyof ListingTerms, string>>;
}

/** For a field that another one fills in. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

export function useListingForm(start: TypedListing, stored?: Listing): ListingFormProps {
  const harvesters = useHarvesters();
  const form = useForm<TypedListing, unknown, ListingTerms>({
    ...KEEP_TYPING,
    values: start,
    resolver: (typed, context, options) => {
      const vetted = harvesters.find(({ id }) => id === typed.harvesterId)?.vetted ?? true;
      const schema = listingFormSchema({ stored, unit: typed.unit, vetted, now: serverNow() });
      return zodResolver(schema)(typed, context, options);
    },
  });

  const state = useFormState({ control: form.control });
  const now = useLastCutoff(stored ? [stored] : []);
  // A field that was changed before an order locked it stays open, so that it can be put back.
  const locked = (stored ? lockedTerms(stored, now) : []).filter(
    ({ field }) => !form.getFieldState(field, state).isDirty,
  );
  const locks = Object.fromEntries(locked.map(({ field, message }) => [field, message]));
  return { form, locks };
}
