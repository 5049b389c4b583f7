import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { onDisk, openApp, press, setAppState } from './support/phone';

test('a buyer searches Availability, adds from a card and orders, with the token in the keychain only', async () => {
  await openApp('buyer');
  expect(await screen.findByText('Dungeness crab')).toBeOnTheScreen();
  expect(screen.getByText(/^Closes in \d+m \d+s$/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search availability'), 'black cod');
  await waitFor(() => expect(screen.queryByText('Dungeness crab')).toBeNull());
  await press('button', 'Add Sablefish');
  fireEvent.changeText(await screen.findByLabelText('Quantity of Sablefish'), '4');
  await press('button', 'Add · $120.00');

  await press('tab', 'Cart, 1');
  await press('button', 'Place order');
  expect(await screen.findByText('4 kg ordered')).toBeOnTheScreen();

  await setAppState('background');
  expect(await onDisk()).toContain('Sablefish');
  expect(await onDisk()).not.toContain(await SecureStore.getItemAsync('tidecall.token'));
});
