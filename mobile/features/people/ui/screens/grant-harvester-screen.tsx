import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { SceneSlab } from '@/components/scene';
import { goBack, Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { HarvesterForm } from '@/features/harvesters/ui/components/harvester-form';
import { announce } from '@/services/announce';
import { itemsOf } from '@/store/paging';
import { useGrantRoleMutation, usePeopleInfiniteQuery } from '../../people-api';
import { nameOf } from '../../people-words';

export function GrantHarvesterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePeopleInfiniteQuery('requests');
  const [grant] = useGrantRoleMutation();
  // Kept, since granting takes them off the list before the form has left.
  const asking = itemsOf(query.currentData).find((each) => each.id === id);
  const [person, setPerson] = useState(asking);
  if (asking && !person) setPerson(asking);

  return (
    <Screen back title="New harvester" updatedAt={query.fulfilledTimeStamp}>
      <Loaded query={query} what="this request" skeleton={<RowsSkeleton slabs={[1, 3, 2]} />}>
        {() =>
          person ? (
            <HarvesterForm
              start={{ publicName: nameOf(person) }}
              account={person.contact}
              saveLabel="Add and grant role"
              onSave={({ email, ...harvester }) =>
                announce(
                  grant({ id, role: 'harvester', harvester }),
                  `${nameOf(person)} is now a harvester.`,
                )
              }
            />
          ) : (
            <SceneSlab
              picture="buoy"
              title="No longer waiting"
              message="This request has been answered or taken back."
            >
              <Button label="Go back" onPress={goBack} />
            </SceneSlab>
          )
        }
      </Loaded>
    </Screen>
  );
}
