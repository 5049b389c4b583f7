import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { openApp, press } from './support/phone';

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

test('a form scrolls to an invalid field that is not a text input', async () => {
  const fieldTop = 500;
  View.prototype.measureLayout.mockImplementation((_content, onSuccess) => onSuccess(0, fieldTop));
  await openApp('operator', '/listings/new');

  await press('button', 'Save draft');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: fieldTop - 16 }),
  );
});
