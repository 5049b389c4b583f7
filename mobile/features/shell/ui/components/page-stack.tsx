import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { NewsWatcher } from '@/features/notices/ui/components/news-watcher';
import { selectStage, selectUser } from '@/features/session/session-slice';
import { useWidthOf } from '@/hooks/use-width';
import { useStored } from '@/store/hooks';
import { PAGES, tabsOf } from '../../destinations';
import { useWantedPage } from '../../hooks/use-wanted-page';
import { guardScreen } from './crash-guard';
import { TabLinks } from './tab-links';

const OPTIONS = {
  headerShown: false,
  // On the web a card takes the screen beneath it out of the layout, and a list there loses its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function PageStack(): ReactNode {
  const stage = useStored(selectStage);
  const userId = useStored((state) => selectUser(state)?.id);
  const tabs = tabsOf(stage);
  const hasRail = useWidthOf('tablet') && tabs.length > 0;
  const isNewcomer = stage !== 'visitor' && tabs.length === 0;
  useWantedPage(stage);

  return (
    <View style={styles.window}>
      {tabs.length > 0 && <NewsWatcher key={userId} />}
      {hasRail && <TabLinks rail tabs={tabs} />}
      <View style={[styles.pages, hasRail && styles.besideRail, isNewcomer && styles.narrow]}>
        <Stack screenOptions={OPTIONS} screenLayout={guardScreen}>
          <Stack.Screen name="index" />
          {Object.entries(PAGES).map(([route, stages]) => (
            <Stack.Protected key={route} guard={stages.includes(stage)}>
              <Stack.Screen
                name={route}
                options={route === '(tabs)' ? { animation: 'none' } : undefined}
              />
            </Stack.Protected>
          ))}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  pages: { flex: 1 },
  besideRail: { marginRight: SPACE.s },
  narrow: { maxWidth: 680 },
});
