import { formatContact } from '@tidecall/domain/contact';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/fact';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Tag } from '@/components/tag';
import { Heading, Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { NotificationsSlab } from '@/features/notices/ui/components/notifications-slab';
import { useOwnRestaurant } from '@/features/restaurant/hooks/use-own-restaurant';
import { useMeQuery } from '@/features/session/session-api';
import { selectStage, selectUser } from '@/features/session/session-slice';
import { opensFor } from '@/features/shell/destinations';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { appearanceChosen, selectAppearance } from '../../appearance-slice';
import { LeaveSlab } from '../components/leave-slab';
import { NameSheet } from '../components/name-sheet';
import { SellerSlab } from '../components/seller-slab';

const APPEARANCES = [
  { value: 'automatic', name: 'Automatic' },
  { value: 'light', name: 'Light' },
  { value: 'dark', name: 'Dark' },
] as const;

const GRANTED_ROLES = { harvester: 'Harvester', operator: 'Operator' };

export function SettingsScreen({ back }: { back?: boolean }): ReactNode {
  const dispatch = useStoreDispatch();
  const user = useStored(selectUser);
  const hasInbox = opensFor('/inbox', useStored(selectStage));
  const appearance = useStored(selectAppearance);
  const restaurant = useOwnRestaurant().currentData;
  const { fulfilledTimeStamp } = useMeQuery();
  const [naming, setNaming] = useState(false);
  if (!user) return null;

  const aside = (
    <>
      <SellerSlab />
      <LeaveSlab />
      <Text variant="caption" colour="muted" style={styles.version}>
        {`Tidecall ${Constants.expoConfig?.version}`}
      </Text>
    </>
  );

  return (
    <Screen
      back={back}
      title="Settings"
      action={user.role !== 'buyer' && <Tag tone="brand" label={GRANTED_ROLES[user.role]} />}
      updatedAt={fulfilledTimeStamp}
    >
      <Slabs aside={aside}>
        <Slab>
          <Fact
            icon="person-outline"
            label={formatContact(user.contact)}
            value={user.displayName ?? 'Add your name'}
            onPress={() => setNaming(true)}
          />
          {user.role === 'buyer' && user.restaurantId !== null && (
            <Fact
              icon="restaurant-outline"
              label="Restaurant"
              value={restaurant?.name ?? 'Details'}
              onPress={() => router.navigate('/restaurant')}
            />
          )}
        </Slab>
        {hasInbox && <NotificationsSlab />}
        <Slab>
          <Heading>Appearance</Heading>
          <Segments
            label="Appearance"
            segments={APPEARANCES}
            chosen={appearance}
            onChoose={(choice) => dispatch(appearanceChosen(choice))}
          />
        </Slab>
      </Slabs>
      {naming && (
        <NameSheet displayName={user.displayName ?? ''} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { padding: SPACE.s, textAlign: 'center' } });
