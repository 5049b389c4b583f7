import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onDisk, openApp, press, setAppState, tap } from './support/phone';

const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parent)] : []);
const stylesAround = (element) =>
  ancestorsOf(element).flatMap(({ props }) => [props.style].flat(Infinity));

async function pickTime(instant) {
  const nativeEvent = { timestamp: Date.parse(instant) };
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent });
  }
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', ...nativeEvent });
  await press('button', /^Time, /);
  return screen.findByText('6:40 am');
}

test("a harvester's day uses the phone's notch, back button, picker, keyboard, network and keychain", async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  await openApp('harvester');
  expect(stylesAround(await screen.findByText('Harvest requests'))).toContainEqual({
    paddingTop: 71,
  });
  expect(stylesAround(screen.getByRole('tab', { name: 'Catches' }))).toContainEqual(
    expect.objectContaining({ paddingBottom: 34 }),
  );

  tap((await screen.findAllByRole('button', { name: 'I have less' }))[0]);
  await screen.findByText('How much can you bring?');
  expect(onBack.mock.lastCall[1]()).toBe(true);
  await press('button', 'Close How much can you bring?');

  tap(screen.getAllByRole('button', { name: 'Record catch' })[0]);
  const save = await screen.findByRole('button', { name: 'Save catch' });
  const page = ancestorsOf(save).find(({ props }) => props.role === 'main');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => page.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 544, height: 300 },
  });
  await waitFor(() => expect(stylesAround(save)).toContainEqual({ paddingBottom: 300 }));

  await pickTime('2027-01-04T13:40:00Z');
  tap(save);
  expect(await screen.findByText(/6:40 am/)).toBeOnTheScreen();

  const [onNetwork] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await setAppState('background');
  await waitFor(() => {
    onNetwork({ isConnected: false });
    expect(screen.getByText(/^Offline, last updated at/)).toBeOnTheScreen();
  });
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());

  await press('button', 'Back');
  await press('tab', 'Settings');
  await press('button', 'Sign out');
  await screen.findByText('Stay');
  tap(screen.getAllByText('Sign out').at(-1));
  await screen.findByRole('button', { name: 'Send code' });
  expect(await SecureStore.getItemAsync('tidecall.token')).toBeNull();
  await waitFor(async () => expect(await onDisk()).not.toContain('Grey Heron'));
});

test('an operator publishes a draft, sees what needs them, and delivers from the van', async () => {
  await openApp('operator');
  await press('button', 'Next week');
  await press('button', /^Publish \d+ drafts?/);
  await press('button', 'Publish');
  expect(await screen.findByText(/Only a vetted harvester/)).toBeOnTheScreen();
  await press('button', /^Close /);

  await press('tab', /^Aggregation/);
  expect(await screen.findByText('Needs you')).toBeOnTheScreen();

  await press('tab', 'Deliveries');
  await press('button', /The Tin Lantern/);
  fireEvent.changeText(await screen.findByLabelText('Quantity of Sablefish'), '3,9');
  await screen.findByText('Shorted');
  await press('button', 'Complete delivery');
  expect(await screen.findByText(/^Delivered\. INV-/)).toBeOnTheScreen();
});
