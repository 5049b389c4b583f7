import { formatContact } from '@tidecall/domain/contact';
import { countOf } from '@tidecall/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Screen } from '@/components/screen';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { useHarvestersQuery } from '@/features/harvesters/harvesters-api';
import { useRestaurantsQuery } from '@/features/restaurant/restaurant-api';
import { selectUser } from '@/features/session/session-slice';
import { useStored } from '@/store/hooks';
import { useDeskQuery } from '../../desk-api';
import { DoorSlab } from '../components/door-slab';

/** "4 of 5 vetted" */
function share(all: boolean[] | undefined, state: string): string | undefined {
  if (!all) return undefined;
  return all.length > 0 ? `${all.filter(Boolean).length} of ${all.length} ${state}` : 'None yet';
}

export function MoreScreen(): ReactNode {
  const user = useStored(selectUser);
  const desk = useDeskQuery();
  const harvesters = useHarvestersQuery();
  const restaurants = useRestaurantsQuery();
  const waiting = desk.data?.roleRequestCount;
  const stuck = desk.data?.stuckLetterCount;
  const vetted = harvesters.data?.items.map((each) => each.vetted);
  const ordering = restaurants.data?.items.map((each) => !each.orderingPaused);

  const settings = (
    <Slab>
      <Fact
        icon="settings-outline"
        label={user?.displayName ?? formatContact(user?.contact ?? '')}
        value="Settings"
        onPress={() => router.navigate('/account')}
      />
    </Slab>
  );
  return (
    <Screen title="More" updatedAt={desk.fulfilledTimeStamp}>
      <Slabs
        aside={settings}
        onRefresh={() => Promise.all([desk.refetch(), harvesters.refetch(), restaurants.refetch()])}
      >
        <DoorSlab
          to="/harvesters"
          picture="boat"
          name="Harvesters"
          detail="Boats, farms and licences"
          tally={share(vetted, 'vetted')}
        />
        <DoorSlab
          to="/restaurants"
          picture="basket"
          name="Restaurants"
          detail="Contacts and orders"
          tally={share(ordering, 'can order')}
        />
        <DoorSlab
          to="/people"
          picture="lighthouse"
          name="People"
          detail="Who holds which role"
          tally={waiting ? `${countOf(waiting, 'request')} waiting` : undefined}
          badge={waiting}
        />
        <DoorSlab
          to="/unsent"
          picture="bell"
          name="Unsent mail"
          detail="Mail and texts that did not go"
          tally={stuck ? `${countOf(stuck, 'message')} waiting` : undefined}
          badge={stuck}
        />
      </Slabs>
    </Screen>
  );
}
