import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { useRepeatKey } from '@/hooks/use-repeat-key';
import { announce } from '@/services/announce';
import { useAddHarvesterMutation } from '../../harvesters-api';
import { HarvesterForm } from '../components/harvester-form';

export function NewHarvesterScreen(): ReactNode {
  const [add] = useAddHarvesterMutation();
  const key = useRepeatKey();
  return (
    <Screen back title="New harvester">
      <HarvesterForm
        start={{}}
        saveLabel="Add harvester"
        onSave={(harvester) =>
          announce(add({ ...harvester, key }), `${harvester.publicName} is added.`)
        }
      />
    </Screen>
  );
}
