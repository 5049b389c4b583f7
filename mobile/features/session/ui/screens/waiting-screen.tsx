import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Scene, SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { AccountButton } from '@/features/settings/ui/components/account-button';
import { SellerSlab } from '@/features/settings/ui/components/seller-slab';
import { POLLING } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { useMarketQuery, useMeQuery } from '../../session-api';
import { selectUser } from '../../session-slice';

const EAGER_POLLING = { ...POLLING, pollingInterval: 3000 };
const ASKED = { harvester: 'join as a harvester', operator: 'join the staff' };

const chooseAgain = (): void => router.replace('/welcome');

export function WaitingScreen(): ReactNode {
  const me = useMeQuery(undefined, EAGER_POLLING);
  const seller = useMarketQuery().data?.seller.name ?? 'The market';
  const user = useStored(selectUser);
  const declined = user?.declinedRole;
  return (
    <Screen
      title={declined ? 'Request declined' : 'Request sent'}
      action={<AccountButton />}
      updatedAt={me.fulfilledTimeStamp}
    >
      {declined ? (
        <Slabs onRefresh={me.refetch}>
          <Slab>
            <Scene
              picture="fog"
              title="Not this time"
              message={`${seller} has declined your request to ${ASKED[declined]}. You can get in touch, ask again, or buy for a restaurant.`}
            >
              <Button label="Choose again" onPress={chooseAgain} />
            </Scene>
          </Slab>
          <SellerSlab />
        </Slabs>
      ) : (
        <SceneSlab
          picture="buoy"
          title="Waiting for approval"
          message={`${seller} has your request to ${ASKED[user?.requestedRole ?? 'harvester']}. This screen moves on as soon as it is granted.`}
          onRefresh={me.refetch}
        >
          <Button kind="secondary" label="Change my answer" onPress={chooseAgain} />
        </SceneSlab>
      )}
    </Screen>
  );
}
