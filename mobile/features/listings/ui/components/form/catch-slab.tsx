import { CATEGORIES, CATEGORY_NAMES } from '@tidecall/domain/species';
import type { ReactNode } from 'react';
import { Abreast } from '@/components/abreast';
import { FormChoices, FormField } from '@/components/form';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import type { ListingFormProps } from '../../../hooks/use-listing-form';
import { HarvesterField } from './harvester-field';
import { SpeciesField } from './species-field';

export function CatchSlab(props: ListingFormProps): ReactNode {
  const { control } = props.form;
  return (
    <Slab>
      <Heading>The catch</Heading>
      <Abreast>
        <HarvesterField {...props} />
        <SpeciesField {...props} />
      </Abreast>
      <Abreast least={180}>
        <FormField control={control} name="form" label="Form" hint="Such as headed and gutted" />
        <FormField control={control} name="harvestMethod" label="Method" hint="Such as longline" />
        <FormField control={control} name="region" label="Region" autoCapitalize="words" />
      </Abreast>
      <FormChoices
        control={control}
        name="category"
        label="Category"
        options={CATEGORIES}
        nameOf={(category) => CATEGORY_NAMES[category]}
      />
    </Slab>
  );
}
