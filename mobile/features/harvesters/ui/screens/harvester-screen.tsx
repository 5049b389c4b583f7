import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { announce } from '@/services/announce';
import { useChangeHarvesterMutation } from '../../harvesters-api';
import { useHarvester } from '../../hooks/use-harvesters';
import { HarvesterForm } from '../components/harvester-form';
import { Vetting } from '../components/vetting';

export function HarvesterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHarvester(id);
  const [change] = useChangeHarvesterMutation();
  return (
    <Screen
      back
      title={query.currentData?.publicName ?? 'Harvester'}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this harvester" skeleton={<RowsSkeleton slabs={[1, 3, 2]} />}>
        {(harvester) => (
          <HarvesterForm
            key={id}
            start={harvester}
            vetting={<Vetting harvester={harvester} />}
            saveLabel="Save changes"
            onSave={({ vetted, ...details }) =>
              announce(change({ ...details, id }), 'Harvester saved.')
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
