import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  simulateForeground,
} from '../../../test/renderApp';

const STEPS_FIELD = /^Steps on/;

async function openSheet(seed = {}) {
  const services = createOnboardedServices({ settings: { stepSource: 'manual' }, ...seed });
  services.stepSource.setPermissionStatus('denied');
  await renderApp(services);
  await pressButton('Enter steps');
  return services;
}

test('offers no date before onboarding', async () => {
  await openSheet({ pastDays: [null, null] });

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('disables a date that has a sensor record', async () => {
  await openSheet({ pastDays: [5000] });

  expect(screen.getByTestId(`date-option-${YESTERDAY}`)).toBeDisabled();
});

test('lowers the debt when a past day is corrected', async () => {
  await openSheet({ pastDays: [null] });

  await pressControl('radio', 'Tuesday, Mar 9');
  await fillField(STEPS_FIELD, '4 500');
  await pressButton('Save');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('1,500');
});

test('shows the stored count of the selected day', async () => {
  await openSheet({ pastDays: [{ steps: 4200, source: 'manual' }], todaySteps: 900 });

  await pressControl('radio', 'Tuesday, Mar 9');

  expect(screen.getByLabelText(STEPS_FIELD)).toHaveDisplayValue('4200');
});

test('keeps a typed count when another day is selected', async () => {
  await openSheet({ pastDays: [{ steps: 4200, source: 'manual' }] });

  await fillField(STEPS_FIELD, '7000');
  await pressControl('radio', 'Tuesday, Mar 9');

  expect(screen.getByLabelText(STEPS_FIELD)).toHaveDisplayValue('7000');
});

test("previews tonight's walkback", async () => {
  await openSheet({ pastDays: [null] });

  await fillField(STEPS_FIELD, '7000');

  expect(screen.getByText('Meets your quota and wins back 1,000 tonight')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the number of steps'],
  ['7.5', 'Use a whole number, like 6000'],
  ['1e3', 'Use digits only, like 6000'],
  ['-1', 'Steps must be 0–100,000'],
])('names the cause and stores nothing for "%s"', async (text, expectedMessage) => {
  const { storage } = await openSheet({ todaySteps: 900 });
  const storedValues = new Map(storage.values);

  await fillField(STEPS_FIELD, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(storage.values).toEqual(storedValues);
});

test('stays open with the typed count when the write fails', async () => {
  const { storage } = await openSheet();
  storage.setString = () => {
    throw new Error('disk full');
  };

  await fillField(STEPS_FIELD, '7000');
  await pressButton('Save');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(STEPS_FIELD)).toHaveDisplayValue('7000');
});

test('shows a toast when the sensor replaces the entry after a new grant', async () => {
  const services = await openSheet();
  await fillField(STEPS_FIELD, '7000');
  await pressButton('Save');

  services.stepSource.setPermissionStatus('granted');
  services.stepSource.setSteps({ [TODAY]: 4200 });
  await simulateForeground(services);

  expect(screen.getByTestId('today-steps')).toHaveTextContent('4,200');
  expect(screen.getByRole('alert')).toHaveTextContent(/replaced the steps you entered/);
});

test('closes on a tap on the backdrop', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.queryByLabelText(STEPS_FIELD)).toBeNull();
});

test.each([
  { translationY: 160, expectedFieldCount: 0 },
  { translationY: 40, expectedFieldCount: 1 },
])(
  'has $expectedFieldCount fields after a drag of $translationY points',
  async ({ translationY, expectedFieldCount }) => {
    await openSheet();

    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]);
    await advanceTime(500);

    expect(screen.queryAllByLabelText(STEPS_FIELD)).toHaveLength(expectedFieldCount);
  },
);
