import { zodResolver } from '@hookform/resolvers/zod';
import { formatContact } from '@tidecall/domain/contact';
import {
  newHarvesterSchema,
  type Harvester,
  type NewHarvester,
} from '@tidecall/domain/schemas/harvesters';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Abreast } from '@/components/abreast';
import { ActionBar } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormField } from '@/components/form';
import { LeaveGuard } from '@/components/leave-guard';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading } from '@/components/text';
import { LockedField } from '@/components/value-well';
import { KEEP_TYPING, useSaving, type Save } from '@/hooks/use-saving';
import { VettedToggle } from './vetted-toggle';

interface Props {
  start: Partial<Harvester>;
  /** The switch of a harvester on record, in place of the form's own. */
  vetting?: ReactNode;
  /** What the person who asked for the role signs in with. */
  account?: string;
  saveLabel: string;
  onSave: Save<NewHarvester>;
}

export function HarvesterForm({ start, vetting, account, saveLabel, onSave }: Props): ReactNode {
  const form = useForm({
    ...KEEP_TYPING,
    resolver: zodResolver(newHarvesterSchema),
    values: {
      publicName: start.publicName ?? '',
      vessel: start.vessel ?? '',
      licenceRef: start.licenceRef ?? '',
      vetted: start.vetted ?? false,
      email: start.email ?? '',
      phone: formatContact(start.phone ?? ''),
    },
  });
  const { submit, busy, dirty, saved, offline, error } = useSaving(form, onSave);
  const { field: vetted } = useController({ control: form.control, name: 'vetted' });
  const field = { control: form.control, autoComplete: 'off', onSubmitEditing: submit } as const;
  const email = useWatch({ control: form.control, name: 'email' });
  const nextEmail = newHarvesterSchema.shape.email.safeParse(email);
  const unseats = Boolean(start.userId) && nextEmail.success && nextEmail.data !== start.email;

  const contacts = (
    <Slab>
      <Heading>How we reach them</Heading>
      {account === undefined ? (
        <FormField
          {...field}
          name="email"
          label="E-mail (optional)"
          hint="Requests go here. Only this address can sign in to answer them."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <LockedField
          label="Signs in with"
          value={formatContact(account)}
          reason="They asked for the role from this account, so requests go there."
        />
      )}
      {unseats && (
        <Banner
          message={`Saving this takes the harvester role from ${start.email ?? 'the person who has it'}.`}
        />
      )}
      <FormField {...field} name="phone" label="Phone (optional)" inputMode="tel" />
    </Slab>
  );

  return (
    <>
      <Slabs aside={contacts}>
        {vetting ?? <VettedToggle on={vetted.value} onChange={vetted.onChange} />}
        <Slab>
          <Heading>Who they are</Heading>
          <FormField
            {...field}
            name="publicName"
            label="Public name"
            hint="Restaurants and their diners see this."
            autoCapitalize="words"
          />
          <Abreast>
            <FormField {...field} name="vessel" label="Vessel or site" autoCapitalize="words" />
            <FormField
              {...field}
              name="licenceRef"
              label="Licence number"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Abreast>
        </Slab>
      </Slabs>
      <ActionBar hint={offline} error={error}>
        <Button fill label={saveLabel} busy={busy} disabled={Boolean(offline)} onPress={submit} />
      </ActionBar>
      <LeaveGuard dirty={dirty} saved={saved} />
    </>
  );
}
