import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { onDisk, openApp, press, tap } from './support/phone';

test('signing out erases the token and the cached data', async () => {
  await openApp('harvester');
  await waitFor(async () => expect(await onDisk()).toContain('Grey Heron'));

  await press('tab', 'Settings');
  await press('button', 'Sign out');
  await screen.findByText('Stay');
  tap(screen.getAllByText('Sign out').at(-1));

  await screen.findByRole('button', { name: 'Send code' });
  expect(await SecureStore.getItemAsync('tidecall.token')).toBeNull();
  await waitFor(async () => expect(await onDisk()).not.toContain('Grey Heron'));
});
