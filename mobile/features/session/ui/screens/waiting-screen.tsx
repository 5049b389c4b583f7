import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';
import { AccountButton } from '@/features/settings/ui/components/account-button';
import { POLLING } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { useMarketQuery, useMeQuery } from '../../session-api';
import { selectUser } from '../../session-slice';

const EAGER_POLLING = { ...POLLING, pollingInterval: 3000 };

export function WaitingScreen(): ReactNode {
  const me = useMeQuery(undefined, EAGER_POLLING);
  const seller = useMarketQuery().data?.seller.name ?? 'The market';
  const asked =
    useStored(selectUser)?.requestedRole === 'operator' ? 'join the staff' : 'join as a harvester';
  return (
    <Screen title="Request sent" action={<AccountButton />} updatedAt={me.fulfilledTimeStamp}>
      <SceneSlab
        picture="buoy"
        title="Waiting for approval"
        message={`${seller} has your request to ${asked}. This screen moves on as soon as it is granted.`}
        onRefresh={me.refetch}
      >
        <Button
          kind="secondary"
          label="Change my answer"
          onPress={() => router.replace('/welcome')}
        />
      </SceneSlab>
    </Screen>
  );
}
