import { speciesSearchText } from '@tidecall/domain/search';
import { findSpecies, SPECIES } from '@tidecall/domain/species';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Fact } from '@/components/fact';
import { PickField } from '@/components/pick-field';
import { SpeciesRow } from '@/components/species-tile';
import { LockedField } from '@/components/value-well';
import { AS_IF_TYPED, type ListingFormProps } from '../../../hooks/use-listing-form';

export function SpeciesField({ form, locks }: ListingFormProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'species' });
  if (locks.species) return <LockedField label="Species" value={value} reason={locks.species} />;

  const pick = (name: string): void => {
    const known = findSpecies(name);
    onChange(known?.name ?? name);
    if (known) form.setValue('category', known.category, AS_IF_TYPED);
  };
  return (
    <PickField
      ref={ref}
      label="Species"
      placeholder="Search, or type any name"
      shown={value}
      error={fieldState.error?.message}
      options={SPECIES.map(({ name, category, alsoCalled }) => ({
        value: name,
        text: speciesSearchText(name),
        row: (
          <SpeciesRow
            of={{ species: name, category }}
            details={alsoCalled.length > 0 ? [`Also ${alsoCalled.join(', ')}`] : []}
          />
        ),
      }))}
      typedRow={(typed) => <Fact icon="create-outline" label="Use as typed" value={typed} />}
      onPick={pick}
    />
  );
}
