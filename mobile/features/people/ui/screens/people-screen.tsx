import type { Person } from '@tidecall/domain/schemas/people';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/chip';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { SPACE } from '@/constants/theme';
import { useDesk } from '@/features/desk/hooks/use-desk';
import { usePolling } from '@/hooks/use-fresh';
import { usePeopleInfiniteQuery, type PeopleView } from '../../people-api';
import { LinkSheet } from '../components/link-sheet';
import { PersonSlab, type Decision } from '../components/person-slab';
import { AppointSheet, DeclineSheet, RemoveSheet } from '../components/role-sheets';

const ASK = 'They sign in, say what brings them, and wait here for your answer.';

const VIEWS = [
  { view: 'requests', name: 'Requests', whenEmpty: `Expecting a harvester or a colleague? ${ASK}` },
  { view: 'operator', name: 'Operators', whenEmpty: ASK },
  {
    view: 'harvester',
    name: 'Harvesters',
    whenEmpty: 'Grant a request, or give a harvester an e-mail address.',
  },
  { view: 'buyer', name: 'Buyers', whenEmpty: 'Anyone who signs in can set up a restaurant.' },
] as const satisfies { view: PeopleView; name: string; whenEmpty: string }[];

const SHEETS = {
  harvester: LinkSheet,
  operator: AppointSheet,
  decline: DeclineSheet,
  remove: RemoveSheet,
};

export function PeopleScreen(): ReactNode {
  const [shown, setShown] = useState<(typeof VIEWS)[number]>(VIEWS[0]);
  const [deciding, setDeciding] = useState<{ person: Person; decision: Decision }>();
  const query = usePeopleInfiniteQuery(shown.view, usePolling());
  const waiting = useDesk()?.roleRequestCount;
  const DecisionSheet = deciding && SHEETS[deciding.decision];

  const chips = (
    <View style={styles.chips}>
      <ChipStrip label="Who">
        {VIEWS.map((each) => (
          <Chip
            key={each.view}
            label={each.view === 'requests' && waiting ? `${each.name} ${waiting}` : each.name}
            selected={each === shown}
            onPress={() => setShown(each)}
          />
        ))}
      </ChipStrip>
    </View>
  );
  return (
    <Screen back title="People" header={chips} updatedAt={query.fulfilledTimeStamp}>
      <PagedSlabs
        key={shown.view}
        query={query}
        what={`the ${shown.name.toLowerCase()}`}
        empty={{
          picture: 'buoy',
          title: `No ${shown.name.toLowerCase()}`,
          message: shown.whenEmpty,
        }}
      >
        {(person) => (
          <PersonSlab person={person} onDecide={(decision) => setDeciding({ person, decision })} />
        )}
      </PagedSlabs>
      {DecisionSheet && (
        <DecisionSheet person={deciding.person} onClose={() => setDeciding(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -SPACE.l } });
