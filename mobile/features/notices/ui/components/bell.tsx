import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { useUnreadCount } from '../../hooks/use-news';

/** The way to the inbox, in the header of each role's home. */
export function Bell(): ReactNode {
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        kind="well"
        icon="notifications-outline"
        label={count ? `Inbox, ${count} unread` : 'Inbox'}
        onPress={() => router.navigate('/inbox')}
      />
      <Badge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -4, right: -4 } });
