import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/button';

/** The way to Settings for someone who has no tabs yet. */
export function AccountButton(): ReactNode {
  return (
    <IconButton
      kind="well"
      label="Settings"
      icon="settings-outline"
      onPress={() => router.navigate('/account')}
    />
  );
}
