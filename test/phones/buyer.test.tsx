import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { TEST_CARDS } from '../../dev/processor/payment';
import { files } from './support/file-system';
import { onDisk, openApp, press, setAppState, tap } from './support/phone';

const WHOLE_PDF = /^%PDF-.*%%EOF\s*$/s;

test('a buyer searches Availability, adds from a card and orders, with the token in the keychain only', async () => {
  await openApp('buyer');
  expect(await screen.findByText('Dungeness crab')).toBeOnTheScreen();
  expect(screen.getByText(/^Closes in \d+m \d+s$/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search availability'), 'black cod');
  await waitFor(() => expect(screen.queryByText('Dungeness crab')).not.toBeOnTheScreen());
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

test("a buyer pays in the phone's browser, saves the receipt, and prints and shares a card", async () => {
  await openApp('buyer', '/invoices');
  await press('button', /Overdue/);

  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await press('button', 'Pay by card');
  await screen.findByRole('button', { name: 'Resume payment', disabled: false });
  expect(openAuthSessionAsync.mock.lastCall[1]).toMatch(/^tidecall:\/\/invoice\//);

  openAuthSessionAsync.mockImplementationOnce((url) =>
    axios.post(url, { card: TEST_CARDS.accepted }, { maxRedirects: 0, validateStatus: null }),
  );
  await press('button', 'Resume payment');
  await screen.findByText(/^Paid in full/);

  await press('button', 'Download PDF');
  await waitFor(() => expect([...files.values()]).toEqual([expect.stringMatching(WHOLE_PDF)]));
  const [receipt] = files.keys();
  expect(receipt).toMatch(
    Platform.select({ ios: /^file:.*-receipt\.pdf$/, android: /^content:.*-receipt\.pdf$/ }),
  );
  expect(shareAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));

  tap(screen.getAllByLabelText(/^Traceability card/)[0]);
  await press('button', 'Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ uri }] = printAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*LT-\d{4}-\d{4}\.pdf$/);
  expect(files.get(uri)).toMatch(WHOLE_PDF);

  shareAsync.mockRejectedValueOnce(new Error('No app takes a PDF.'));
  await press('button', 'Share PDF');
  await screen.findByText("This device couldn't share the PDF. Try again.");
  expect(shareAsync.mock.lastCall).toMatchObject([uri, { mimeType: 'application/pdf' }]);
});
