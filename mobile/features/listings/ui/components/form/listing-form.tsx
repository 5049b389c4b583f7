import type { ListingTerms } from '@tidecall/domain/listing-rules';
import type { TypedListing } from '@tidecall/domain/schemas/listing-form';
import { newListingSchema, type Listing, type NewListing } from '@tidecall/domain/schemas/listings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { FormField } from '@/components/form';
import { LeaveGuard } from '@/components/leave-guard';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { WithPanel } from '@/components/with-panel';
import { useRepeatKey } from '@/hooks/use-repeat-key';
import { useSaving, type Save } from '@/hooks/use-saving';
import { useWidthOf } from '@/hooks/use-width';
import { announce } from '@/services/announce';
import { useListingForm } from '../../../hooks/use-listing-form';
import { useSaveListingMutation } from '../../../listings-api';
import { CatchSlab } from './catch-slab';
import { DatesSlab } from './dates-slab';
import { PreviewSlab } from './preview-slab';
import { PriceSlab } from './price-slab';

const FOR_A_DRAFT = [
  { status: 'draft', kind: 'secondary', label: 'Save draft' },
  { status: 'published', kind: 'primary', label: 'Publish' },
] as const;

/** Adds a listing or, given the stored one, changes it. */
export function ListingForm({
  start,
  stored,
}: {
  start: TypedListing;
  stored?: Listing;
}): ReactNode {
  const wide = useWidthOf('desktop');
  const { form, locks } = useListingForm(start, stored);
  const [saveListing, { data: result }] = useSaveListingMutation();
  const key = useRepeatKey();
  const savingAs = useWatch({ control: form.control, name: 'status' });
  const isDraft = start.status === 'draft';

  const save: Save<ListingTerms> = (terms) => {
    // Closing and withdrawing have calls of their own, so neither status is sent.
    const status = newListingSchema.shape.status.safeParse(terms.status).data;
    const done = `${terms.species} is ${isDraft && status === 'published' ? status : 'saved'}.`;
    return announce(saveListing({ ...terms, status, id: stored?.id, key }), done);
  };
  const { submit, busy, dirty, saved, offline, error } = useSaving(form, save);
  const submitAs = (status: NewListing['status']): void => {
    if (busy) return;
    form.setValue('status', status);
    submit();
  };

  const preview = <PreviewSlab form={form} stored={stored} />;
  return (
    <>
      <WithPanel panel={wide && preview}>
        <Slabs>
          <CatchSlab form={form} locks={locks} />
          <PriceSlab form={form} locks={locks} hasOrders={Boolean(stored?.reservedQty)} />
          <DatesSlab form={form} locks={locks} />
          <Slab>
            <FormField
              control={form.control}
              name="notes"
              label="Notes for chefs (optional)"
              multiline
            />
          </Slab>
          {!wide && preview}
        </Slabs>
      </WithPanel>
      <ActionBar hint={offline} error={error}>
        {isDraft ? (
          FOR_A_DRAFT.map(({ status, ...button }) => (
            <Button
              key={status}
              {...button}
              fill
              busy={busy && status === savingAs}
              disabled={Boolean(offline)}
              onPress={() => submitAs(status)}
            />
          ))
        ) : (
          <Button
            fill
            label="Save changes"
            busy={busy}
            disabled={Boolean(offline)}
            onPress={submit}
          />
        )}
      </ActionBar>
      <LeaveGuard
        dirty={dirty}
        saved={saved && result !== undefined}
        backTo={result && !stored ? `/listings?week=${result.weekStart}` : undefined}
      />
    </>
  );
}
