import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SheetHost } from '@/components/sheet-frame';
import { ToastHost } from '@/components/toast-host';
import { SchemeProvider } from '@/features/settings/ui/components/scheme-provider';
import { watchReleases } from '@/services/releases';
import { enableSpaceKey } from '@/services/space-key';
import { followDevice } from '@/store/device-events';
import { store } from '@/store/store';
import { TABS } from '../../destinations';
import { initializeApp } from '../../initialize-app';
import { CrashGuard } from './crash-guard';
import { PageStack } from './page-stack';
import { SessionGate } from './session-gate';

void SplashScreen.preventAutoHideAsync();
// Started on import, so that storage reads and requests overlap the router's first renders.
const initialization = initializeApp();

export function AppRoot(): ReactNode {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void initialization.finally(() => {
      setReady(true);
      SplashScreen.hide();
    });
    enableSpaceKey();
    // Every form is a screen or a sheet over the tabs, so a reload at a tab loses nothing typed.
    watchReleases(TABS.map(({ href }) => href));
    return followDevice();
  }, []);

  if (!ready) return null;
  return (
    <Provider store={store}>
      <SchemeProvider>
        <SheetHost>
          <SafeAreaView edges={['left', 'right']} style={styles.app}>
            <SessionGate>
              <CrashGuard>
                <PageStack />
              </CrashGuard>
            </SessionGate>
          </SafeAreaView>
        </SheetHost>
        <ToastHost />
      </SchemeProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
