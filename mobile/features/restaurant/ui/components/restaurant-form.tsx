import { zodResolver } from '@hookform/resolvers/zod';
import { formatContact } from '@tidecall/domain/contact';
import { newRestaurantSchema, type Restaurant } from '@tidecall/domain/schemas/restaurants';
import { AREA_NAMES, AREAS, DELIVERY_WINDOWS, WINDOW_WORDS } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { FormChoices, FormField, showAtField } from '@/components/form';
import { LeaveGuard } from '@/components/leave-guard';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading } from '@/components/text';
import { toast } from '@/services/toast';
import { useSaveRestaurantMutation } from '../../restaurant-api';

const REQUIRED = [
  ['name', 'name'],
  ['address', 'address'],
  ['postalCode', 'postal code'],
  ['area', 'area'],
  ['deliveryWindow', 'delivery window'],
  ['billingEmail', 'billing e-mail'],
] as const;

/** Sets a restaurant up or, given one with an id, changes it and goes back. */
export function RestaurantForm({
  restaurant,
  children,
}: {
  restaurant: Partial<Restaurant>;
  children?: ReactNode;
}): ReactNode {
  const [save, { isLoading, isSuccess }] = useSaveRestaurantMutation();
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(newRestaurantSchema),
    defaultValues: {
      ...restaurant,
      deliveryNotes: restaurant.deliveryNotes ?? '',
      phone: formatContact(restaurant.phone ?? ''),
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const { isDirty } = useFormState({ control });
  const missing = REQUIRED.filter(([field]) => !values[field]?.trim()).map(([, name]) => name);

  const submit = form.handleSubmit(async (details) => {
    const { error } = await save({ ...details, id: restaurant.id });
    if (error) showAtField(form, error);
    else toast.success(restaurant.id ? 'Restaurant saved.' : `${details.name} is ready to order.`);
  });

  return (
    <>
      <Slabs>
        <Slab>
          <Heading>Where we deliver</Heading>
          <FormField
            control={control}
            name="name"
            label="Restaurant name"
            autoComplete="organization"
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="address"
            label="Street address"
            autoComplete="street-address"
            autoCapitalize="words"
          />
          <FormChoices
            control={control}
            name="area"
            onChosen={() => values.postalCode && form.trigger('postalCode')}
            label="Area"
            options={AREAS}
            nameOf={(area) => AREA_NAMES[area]}
          />
          <FormField
            control={control}
            name="postalCode"
            label="Postal code"
            autoComplete="postal-code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Slab>
        <Slab>
          <Heading>For the driver</Heading>
          <FormChoices
            control={control}
            name="deliveryWindow"
            label="Delivery window"
            options={DELIVERY_WINDOWS}
            nameOf={(option) => WINDOW_WORDS[option].name}
          />
          <FormField
            control={control}
            name="phone"
            label="Phone (optional)"
            inputMode="tel"
            autoComplete="tel"
          />
          <FormField
            control={control}
            name="deliveryNotes"
            label="Delivery notes (optional)"
            hint="Which door, and who to ask for."
            multiline
          />
        </Slab>
        <Slab>
          <Heading>Invoices</Heading>
          <FormField
            control={control}
            name="billingEmail"
            label="Billing e-mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Slab>
        {children}
      </Slabs>
      <ActionBar hint={missing.length > 0 ? `Still needed: ${missing.join(', ')}.` : undefined}>
        <Button fill label="Save" busy={isLoading} disabled={missing.length > 0} onPress={submit} />
      </ActionBar>
      {restaurant.id !== undefined && <LeaveGuard dirty={isDirty} saved={isSuccess} />}
    </>
  );
}
