import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from '@tidecall/domain/schemas/accounts';
import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

// The router's test helpers mock Reanimated too thinly for a real sheet to open.
jest.dontMock('react-native-reanimated');
configure({ asyncUtilTimeout: 90_000 });

let server;
let tokens;

// The app reads its address once, so a file's tests share one server with the sample market.
beforeAll(async () => {
  server = fork(join(__dirname, 'serve-sample.ts'), { execArgv: ['--import', 'tsx'] });
  const [started] = await once(server, 'message');
  tokens = started.tokens;
  Object.assign(Constants.expoConfig, { scheme: 'tidecall', extra: { apiUrl: started.url } });
});
afterAll(() => server.kill());

/**
 * Renders the whole app, as on a phone whose keychain holds a session of `role`. The app reads the
 * keychain once, on import, so all the tests of a file must use the same role.
 */
export async function openApp(role: Role, location = '/'): Promise<void> {
  await SecureStore.setItemAsync('tidecall.token', tokens[role]);
  // A real server and a real clock update the screen when they please, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const routes = getMockContext(join(__dirname, '../../../mobile/app'));
  render(<ExpoRoot context={routes} location={location} />);
}

export const tap = (element): void => fireEvent.press(element, { nativeEvent: {} });

export async function press(role: string, name: string | RegExp): Promise<void> {
  tap(await screen.findByRole(role, { name }));
}

/** Everything that the app keeps outside the keychain. */
export async function onDisk(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function setServerReachable(isReachable: boolean): Promise<void> {
  server.send({ isReachable });
  await once(server, 'message');
}

/**
 * Blocks or restores the server's connections, then emits the NetInfo event. The event alone is not
 * enough: any response marks the app as online again.
 */
export async function setNetworkConnected(isConnected: boolean): Promise<void> {
  await setServerReachable(isConnected);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected });
}

export function setAppState(state: 'active' | 'background'): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
