import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { selectStage } from '@/features/session/session-slice';
import { useWidthOf } from '@/hooks/use-width';
import { useStored } from '@/store/hooks';
import { TABS, tabsOf } from '../../destinations';
import { guardScreen } from './crash-guard';
import { TabLinks } from './tab-links';

export function RoleTabs(): ReactNode {
  const tabs = tabsOf(useStored(selectStage));
  const hasRail = useWidthOf('tablet');
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={() => !hasRail && <TabLinks tabs={tabs} />}
    >
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.route} guard={tabs.includes(tab)}>
          <Tabs.Screen name={tab.route} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
