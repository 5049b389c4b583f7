import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { announce } from '@/services/announce';
import { useGrantRoleMutation } from '../../people-api';
import { nameOf } from '../../people-words';
import type { RoleSheetProps } from './role-sheets';

const NEW = 'new';

/** Grants the harvester role for one on record, or leads on to adding one. */
export function LinkSheet({ person, onClose }: RoleSheetProps): ReactNode {
  const [grant, { isLoading, error }] = useGrantRoleMutation();
  const [chosen, setChosen] = useState(NEW);
  const unclaimed = useHarvesters().filter(({ userId }) => userId === null);
  const names = new Map(unclaimed.map(({ id, publicName }) => [id, publicName]));

  const addNew = (): void => {
    onClose();
    router.navigate(`/people/${person.id}/harvester`);
  };
  const link = async (): Promise<void> => {
    const granting = grant({ id: person.id, role: 'harvester', harvesterId: chosen });
    if ((await announce(granting, `${nameOf(person)} is now a harvester.`)).data) onClose();
  };

  return (
    <Sheet
      title={`Make ${nameOf(person)} a harvester`}
      onClose={onClose}
      footer={
        chosen === NEW ? (
          <Button fill label="Continue" onPress={addNew} />
        ) : (
          <Button fill label="Grant role" busy={isLoading} onPress={link} />
        )
      }
    >
      <Text colour="muted">
        They will be told, and can then answer that harvester&apos;s requests.
      </Text>
      <Choices
        label="Who do they fish for?"
        options={[NEW, ...names.keys()]}
        nameOf={(id) => names.get(id) ?? 'A new harvester'}
        chosen={chosen}
        onChoose={setChosen}
        error={error?.message}
      />
    </Sheet>
  );
}
