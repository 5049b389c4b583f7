import { searchText } from '@tidecall/domain/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PickField } from '@/components/pick-field';
import { LockedField } from '@/components/value-well';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { HarvesterRow } from '@/features/harvesters/ui/components/harvester-row';
import type { ListingFormProps } from '../../../hooks/use-listing-form';

const ADDING = { label: 'Add a harvester', onPress: () => router.navigate('/harvesters/new') };

export function HarvesterField({ form, locks }: ListingFormProps): ReactNode {
  const harvesters = useHarvesters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'harvesterId' });
  const chosen = harvesters.find(({ id }) => id === value);
  const name = chosen?.publicName ?? '';
  if (locks.harvesterId)
    return <LockedField label="Harvester" value={name} reason={locks.harvesterId} />;

  return (
    <PickField
      ref={ref}
      label="Harvester"
      placeholder="Name or vessel"
      shown={name}
      hint={
        chosen?.vetted === false ? 'They are not vetted, so this can only be a draft.' : undefined
      }
      error={fieldState.error?.message}
      options={harvesters.map((harvester) => ({
        value: harvester.id,
        text: searchText(`${harvester.publicName} ${harvester.vessel}`),
        row: <HarvesterRow harvester={harvester} />,
      }))}
      adding={ADDING}
      onPick={onChange}
    />
  );
}
