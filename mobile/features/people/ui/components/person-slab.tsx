import { formatContact } from '@tidecall/domain/contact';
import type { Person } from '@tidecall/domain/schemas/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Fact } from '@/components/fact';
import { Row } from '@/components/layout';
import { NameRow } from '@/components/name-row';
import { Slab } from '@/components/slab';
import { useSeen } from '@/features/notices/hooks/use-news';
import { selectUser } from '@/features/session/session-slice';
import { useOnline } from '@/hooks/use-online';
import { useStored } from '@/store/hooks';
import { nameOf } from '../../people-words';

export type Decision = 'harvester' | 'operator' | 'decline' | 'remove';

interface Props {
  person: Person;
  onDecide: (decision: Decision) => void;
}

const ASKS = {
  harvester: { icon: 'boat-outline', value: 'A harvester' },
  operator: { icon: 'clipboard-outline', value: 'An operator' },
} as const;

export function PersonSlab({ person, onDecide }: Props): ReactNode {
  const { id, displayName, requestedRole, harvesterName, restaurantName } = person;
  const own = useStored(selectUser)?.id === id;
  const disabled = !useOnline();
  useSeen('person', id);

  const remove = person.role !== 'buyer' && (
    <IconButton
      kind="caution"
      icon="person-remove-outline"
      label={`Remove role of ${nameOf(person)}`}
      disabled={disabled}
      onPress={() => onDecide('remove')}
    />
  );
  return (
    <Slab testID="person-slab" style={styles.level}>
      <NameRow
        name={`${displayName ?? 'No name given'}${own ? ' (you)' : ''}`}
        details={[formatContact(person.contact)]}
        trailing={remove}
      />
      {harvesterName !== null && (
        <Fact
          icon="boat-outline"
          label="Answers for"
          value={harvesterName}
          onPress={() => router.navigate(`/harvesters/${person.harvesterId}`)}
        />
      )}
      {restaurantName !== null && (
        <Fact
          icon="restaurant-outline"
          label="Buys for"
          value={restaurantName}
          onPress={() => router.navigate(`/restaurants/${person.restaurantId}`)}
        />
      )}
      {requestedRole && (
        <>
          <Fact label="Asks to join as" {...ASKS[requestedRole]} />
          <Row>
            <Button
              fill
              kind="secondary"
              label="Decline"
              disabled={disabled}
              onPress={() => onDecide('decline')}
            />
            <Button
              fill
              label="Grant"
              disabled={disabled}
              onPress={() => onDecide(requestedRole)}
            />
          </Row>
        </>
      )}
    </Slab>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 } });
