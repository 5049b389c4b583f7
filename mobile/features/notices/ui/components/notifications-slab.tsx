import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/banner';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { watchAwake } from '@/services/wake';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { useUnreadCount } from '../../hooks/use-news';
import { registerDevice, selectDeviceToken } from '../../push-slice';

const IN_BROWSER = Platform.OS === 'web';
const WHERE = IN_BROWSER ? "your browser's site settings" : "your phone's settings";

function DeniedHint(): ReactNode {
  const dispatch = useStoreDispatch();
  // Permission is given outside the app, so it looks again when the person comes back.
  useEffect(() => watchAwake((awake) => awake && dispatch(registerDevice())), [dispatch]);
  return (
    <Banner
      icon="notifications-off-outline"
      message={`Notifications are off. Enable notifications in ${WHERE} to hear of changes at once. Badges still update.`}
      action={IN_BROWSER ? undefined : { label: 'Open settings', onPress: openSettings }}
    />
  );
}

export function NotificationsSlab(): ReactNode {
  const denied = useStored(selectDeviceToken) === null;
  const count = useUnreadCount();
  return (
    <Slab>
      <Heading>Notifications</Heading>
      {denied && <DeniedHint />}
      <Fact
        icon="notifications-outline"
        label="Inbox"
        value={count ? `${count > 99 ? '99+' : count} unread` : 'Nothing unread'}
        onPress={() => router.navigate('/inbox')}
      />
    </Slab>
  );
}
