import { UNIT_WORDS, UNITS } from '@tidecall/domain/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Abreast } from '@/components/abreast';
import { FormChoices, FormField } from '@/components/form';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { LockedField } from '@/components/value-well';
import type { ListingFormProps } from '../../../hooks/use-listing-form';

const IN_THE_UNIT = ['pricePerUnit', 'estQty', 'increment'] as const;

export function PriceSlab({
  form,
  locks,
  hasOrders,
}: ListingFormProps & { hasOrders: boolean }): ReactNode {
  const { control } = form;
  const [unit, increment] = useWatch({ control, name: ['unit', 'increment'] });
  const { one, many } = UNIT_WORDS[unit];
  const figure = { control, inputMode: 'decimal', autoComplete: 'off' } as const;
  const stepLabel = `Order step (${many})`;

  return (
    <Slab>
      <Heading>Price and quantity</Heading>
      {locks.unit ? (
        <LockedField label="Sold by the" value={one} reason={locks.unit} />
      ) : (
        <FormChoices
          control={control}
          name="unit"
          label="Sold by the"
          options={UNITS}
          onChosen={() => form.trigger(IN_THE_UNIT.filter((name) => form.getValues(name)))}
        />
      )}
      <Abreast least={160}>
        <FormField
          {...figure}
          name="pricePerUnit"
          label={`Price per ${one}`}
          hint={hasOrders ? 'Orders already placed keep their price.' : undefined}
        />
        <FormField {...figure} name="estQty" label={`Estimate (${many})`} />
        {locks.increment ? (
          <LockedField label={stepLabel} value={increment} reason={locks.increment} />
        ) : (
          <FormField
            {...figure}
            name="increment"
            label={stepLabel}
            hint="Orders are multiples of this."
          />
        )}
      </Abreast>
    </Slab>
  );
}
