import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  openSettings,
  openTab,
  pressButton,
  setSwitch,
  simulateForeground,
} from '../../../test/renderApp';

describe('the quota editor', () => {
  test('changes today and leaves the debt of past days', async () => {
    await openSettings(createOnboardedServices({ pastDays: [4000] }));
    await pressButton('Daily quota: 6,000 steps');

    await pressButton('4,000 steps');
    await pressButton('Save');
    await openTab('Home');

    expect(screen.getByText('Pending today: −4,000')).toBeOnTheScreen();
    expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
  });

  test.each([
    ['6000', 'Raise the quota by 100', '6100'],
    ['6,000', 'Lower the quota by 100', '5900'],
    ['1000', 'Lower the quota by 100', '1000'],
  ])('at %s, "%s" gives %s', async (text, buttonName, expectedText) => {
    await openSettings();
    await pressButton('Daily quota: 6,000 steps');
    await fillField('Daily quota', text);

    await pressButton(buttonName);

    expect(screen.getByLabelText('Daily quota')).toHaveDisplayValue(expectedText);
  });

  test('estimates the effort of the typed quota', async () => {
    await openSettings();
    await pressButton('Daily quota: 6,000 steps');

    await fillField('Daily quota', '8000');

    expect(screen.getByText('About 80 min of walking and 240 kcal a day')).toBeOnTheScreen();
  });
});

test("a new weight changes today's calorie estimate", async () => {
  await openSettings(createOnboardedServices({ todaySteps: 7500 }));
  await pressButton('Weight: 60 kg');

  await fillField('Weight', '67,6');
  await pressButton('Save');
  await openTab('Home');

  expect(screen.getByTestId('calorie-estimate')).toHaveTextContent('254 kcal');
});

describe('motion access', () => {
  function openWithStatus(status) {
    const services = createOnboardedServices();
    services.stepSource.setPermissionStatus(status);
    jest.spyOn(services.stepSource, 'openPermissionSettings');
    return openSettings(services);
  }

  test('leads to the system settings when denied', async () => {
    const { stepSource } = await openWithStatus('denied');

    await pressButton('Open system settings');

    expect(stepSource.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test('shows a grant from the system settings on return', async () => {
    const services = await openWithStatus('denied');

    services.stepSource.setPermissionStatus('granted');
    await simulateForeground(services);

    expect(screen.getByRole('button', { name: 'Motion access: Allowed' })).toBeOnTheScreen();
  });

  test('prompts when the system has never asked', async () => {
    await openWithStatus('undetermined');

    await pressButton('Allow motion access');

    expect(screen.getByRole('button', { name: 'Motion access: Allowed' })).toBeOnTheScreen();
  });

  test('explains a phone without a sensor', async () => {
    await openWithStatus('unavailable');

    expect(screen.getByText(/This phone can't count steps/)).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  test('is cancelled when switched off', async () => {
    const { notifier } = await openSettings();

    await setSwitch('Remind me', false);

    expect(notifier.getNextReminderTime()).toBeNull();
  });

  test('asks for permission when switched on for the first time', async () => {
    const services = createOnboardedServices({ settings: { reminderEnabled: false } });
    services.notifier.setPermissionStatus('undetermined');
    await openSettings(services);

    await setSwitch('Remind me', true);

    expect(services.notifier.getNextReminderTime()).toBe('2027-03-10T19:00:00.000Z');
  });

  test('stays off and leads to the system settings when notifications are denied', async () => {
    const services = createOnboardedServices();
    services.notifier.setPermissionStatus('denied');
    await openSettings(services);

    await pressButton('Allow notifications in system settings');

    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('leads to the alarm settings when delivery may be late', async () => {
    const services = createOnboardedServices();
    services.notifier.setExactAlarmAllowed(false);
    await openSettings(services);

    await pressButton('Remind me right on time');

    expect(services.notifier.calls.at(-1)).toEqual({ method: 'openExactAlarmSettings' });
  });

  test('opens Home when tapped', async () => {
    const { notifier } = await openSettings();
    await pressButton('Privacy');

    act(() => notifier.pressReminder());
    await advanceTime(0);

    expect(screen.getByTestId('tab-home')).toBeSelected();
  });
});

test.each([
  ['How it works', 'Missed steps pile up'],
  ['Privacy', 'Leaves this phone'],
])('opens "%s"', async (buttonName, expectedText) => {
  await openSettings();

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('"Erase all data"', () => {
  async function answerConfirmation(buttonName) {
    const services = await openSettings(createOnboardedServices({ pastDays: [4000] }));
    await pressButton('Erase all data');
    await pressButton(buttonName);
    return services;
  }

  test('keeps the data when cancelled', async () => {
    await answerConfirmation('Keep my data');

    await openTab('Home');

    expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
  });

  test('ignores the second tap of a double tap', async () => {
    const { storage } = await openSettings();
    fireEvent.press(screen.getByRole('button', { name: 'Erase all data' }));
    await advanceTime(300);

    await pressButton('Erase everything');

    expect(storage.values.has('settings')).toBe(true);
  });

  test('empties the storage', async () => {
    const { storage } = await answerConfirmation('Erase everything');

    expect(storage.values.size).toBe(0);
  });

  test('cancels the reminder', async () => {
    const { notifier } = await answerConfirmation('Erase everything');

    expect(notifier.getNextReminderTime()).toBeNull();
  });

  test('returns to onboarding, which starts without debt', async () => {
    await answerConfirmation('Erase everything');

    await pressButton('Start');

    expect(screen.getByTestId('debt-balance')).toHaveTextContent('0');
  });
});
