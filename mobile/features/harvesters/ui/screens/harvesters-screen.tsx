import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/button';
import { RowLink } from '@/components/row-link';
import { Directory } from '@/features/desk/ui/components/directory';
import { useHarvestersQuery } from '../../harvesters-api';
import { HarvesterRow } from '../components/harvester-row';

const ADD = { label: 'Add a harvester', onPress: () => router.navigate('/harvesters/new') };

const EMPTY = {
  picture: 'boat',
  title: 'No harvesters yet',
  message: 'Add the boats and farms that will fill your orders.',
  children: <Button {...ADD} />,
} as const;

export function HarvestersScreen(): ReactNode {
  const query = useHarvestersQuery();
  return (
    <Directory
      title="Harvesters"
      action={<IconButton {...ADD} kind="add" icon="add" />}
      query={query}
      placeholder="Name, vessel or licence"
      wordsOf={({ publicName, vessel, licenceRef, email }) => [
        publicName,
        vessel,
        licenceRef,
        email,
      ]}
      empty={EMPTY}
    >
      {(harvester) => (
        <RowLink to={`/harvesters/${harvester.id}`}>
          <HarvesterRow harvester={harvester} />
        </RowLink>
      )}
    </Directory>
  );
}
