import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  openApp,
  press,
  setAppState,
  setNetworkConnected,
  setServerReachable,
  tap,
} from './support/phone';

const getAncestors = (element) => (element ? [element, ...getAncestors(element.parent)] : []);
const getAncestorStyles = (element) =>
  getAncestors(element).flatMap(({ props }) => [props.style].flat(Infinity));

async function pickTime(instant) {
  const nativeEvent = { timestamp: Date.parse(instant) };
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent });
  }
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', ...nativeEvent });
  await press('button', /^Time, /);
  return screen.findByText('6:40 am');
}

/** Returns the form's Save button. */
async function openCatchForm() {
  tap((await screen.findAllByRole('button', { name: 'Record catch' }))[0]);
  return screen.findByRole('button', { name: 'Save catch' });
}

beforeEach(async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await openApp('harvester');
  await screen.findAllByText('I have less');
});

test('the title and the tab bar are padded by the safe area insets', () => {
  expect(getAncestorStyles(screen.getByText('Harvest requests'))).toContainEqual({
    paddingTop: 71,
  });
  expect(getAncestorStyles(screen.getByRole('tab', { name: 'Catches' }))).toContainEqual(
    expect.objectContaining({ paddingBottom: 34 }),
  );
});

test('an open sheet consumes the hardware back event', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  tap(screen.getAllByRole('button', { name: 'I have less' })[0]);
  await screen.findByText('How much can you bring?');

  const [, handleBackPress] = addBackListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test('the Save button stays above the keyboard', async () => {
  const saveButton = await openCatchForm();
  const page = getAncestors(saveButton).find(({ props }) => props.role === 'main');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => page.props.onLayout({ persist() {}, nativeEvent: { layout } }));

  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 544, height: 300 },
  });

  await waitFor(() => expect(getAncestorStyles(saveButton)).toContainEqual({ paddingBottom: 300 }));
});

// This uses up the sample's one confirmed request, so later tests cannot open the catch form.
test('a catch is saved with the time from the native picker', async () => {
  const saveButton = await openCatchForm();

  await pickTime('2027-01-04T13:40:00Z');
  tap(saveButton);

  expect(await screen.findByText('Harvested at 6:40 am')).toBeOnTheScreen();
});

test('Back returns from the inbox to the requests', async () => {
  await press('button', /^Inbox/);
  await screen.findByText('Inbox');

  await press('button', 'Back');

  await waitFor(() => expect(screen.queryByText('Inbox')).not.toBeOnTheScreen());
  expect(screen.getByRole('tab', { name: 'Requests', selected: true })).toBeOnTheScreen();
});

test('the offline banner shows until the network returns', async () => {
  // Polling stops in the background, so a failed poll cannot be what shows the banner.
  await setAppState('background');
  await setNetworkConnected(false);
  expect(await screen.findByText(/^Offline, last updated at/)).toBeOnTheScreen();

  await setNetworkConnected(true);
  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

test('returning to the foreground refetches', async () => {
  await setAppState('background');
  await setNetworkConnected(false);
  await screen.findByText(/^Offline, last updated at/);
  // With no NetInfo event the app sends no probe, so only a refetch can clear the banner.
  await setServerReachable(true);

  await setAppState('active');

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});
