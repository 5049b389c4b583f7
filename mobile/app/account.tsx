import type { ReactNode } from 'react';
import { SettingsScreen } from '@/features/settings/ui/screens/settings-screen';

export default function Account(): ReactNode {
  return <SettingsScreen back />;
}
