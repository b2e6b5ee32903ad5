import { screen } from '@testing-library/react-native';
import { readStoredValue } from '../src/store/persistence/storedValues';
import { createTestServices, TODAY, YESTERDAY } from './createTestServices';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  simulateForeground,
} from './renderApp';

test('1: a quota of 800 is refused at onboarding', async () => {
  const services = createTestServices();
  await renderApp(services);

  await fillField('Daily quota', '800');
  await pressButton('Start');

  expect(screen.getByText('Quota must be 1,000–50,000')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-home')).toBeNull();
  expect(services.storage.values.size).toBe(0);
});

test('2: 3,000 of 6,000 steps at 60 kg show 50% and 90 kcal', async () => {
  const services = createTestServices();
  services.stepSource.setSteps({ [TODAY]: 3000 });
  await renderApp(services);

  await pressButton('Start');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.getByTestId('calorie-estimate')).toHaveTextContent('90 kcal');
});

test('3: a day of 4,000 steps adds 2,000 to the debt', async () => {
  const services = createOnboardedServices({ today: YESTERDAY });
  services.stepSource.setSteps({ [YESTERDAY]: 4000 });

  await renderApp(services);

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
  expect(readStoredValue(services.storage, 'stepHistory').debtEntries).toMatchObject([
    { date: YESTERDAY, kind: 'shortfall', amount: 2000, balanceAfter: 2000 },
  ]);
  await pressButton(/^Reverse steps/);
  expect(screen.getByText('2,000 added')).toBeOnTheScreen();
});

test('4: a day of 9,000 steps wins back a debt of 2,000', async () => {
  const services = createOnboardedServices({ today: YESTERDAY, pastDays: [4000] });
  services.stepSource.setSteps({ [YESTERDAY]: 9000 });

  await renderApp(services);

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('0');
  expect(readStoredValue(services.storage, 'stepHistory').debtEntries).toMatchObject([
    { kind: 'shortfall', amount: 2000 },
    { date: YESTERDAY, kind: 'walkback', amount: -2000, balanceAfter: 0 },
  ]);
});

describe('5: the third met day in a row', () => {
  async function meetQuotaOnThirdDay() {
    const services = createOnboardedServices({ pastDays: [7000, 7000] });
    services.stepSource.setSteps({ [TODAY]: 6000 });
    await renderApp(services);
    return services;
  }

  test('plays the celebration, then shows the bronze badge', async () => {
    await meetQuotaOnThirdDay();
    expect(screen.getByTestId('celebration')).toHaveTextContent(/3 days in a row!/);

    await pressButton('Keep going');

    expect(screen.getByRole('img', { name: /bronze badge/ })).toHaveTextContent('3 days in a row');
  });

  test('is not celebrated again after a relaunch', async () => {
    const services = await meetQuotaOnThirdDay();

    await relaunchApp(services);

    expect(screen.getByTestId('streak-badge')).toHaveTextContent('3 days in a row');
    expect(screen.queryByTestId('celebration')).toBeNull();
  });
});

test('6: a missed day after a streak of 10 hides the badge and keeps the longest streak', async () => {
  const services = createOnboardedServices({ today: YESTERDAY, pastDays: Array(10).fill(7000) });
  services.stepSource.setSteps({ [YESTERDAY]: 1000 });

  await renderApp(services);

  expect(screen.queryByTestId('streak-badge')).toBeNull();
  await openTab('History');
  expect(screen.getByTestId('longest-streak')).toHaveTextContent('10 days');
});

test.each([
  { emptyDayCount: 2, debt: '12,000', stage: 'worried' },
  { emptyDayCount: 10, debt: '60,000', stage: 'determined' },
])('7: a debt of $debt shows the $stage mascot', async ({ emptyDayCount, debt, stage }) => {
  await renderApp(createOnboardedServices({ pastDays: Array(emptyDayCount).fill(null) }));

  expect(screen.getByTestId('debt-balance')).toHaveTextContent(debt);
  expect(screen.getByTestId(`mascot-${stage}`)).toBeOnTheScreen();
});

test.each([
  { outcome: 'rewarded', debt: '0', toast: 'Reverse steps cleared' },
  { outcome: 'dismissed', debt: '5,000', toast: 'Video closed early, so your reverse steps stay.' },
])('8: a $outcome ad leaves a debt of 5,000 at $debt', async ({ outcome, debt, toast }) => {
  const services = createOnboardedServices({ pastDays: [1000] });
  services.rewardedAd.setOutcome(outcome);
  await renderApp(services);
  await advanceTime(1000);

  await pressButton('Reset with ad');
  await pressButton('Watch');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent(debt);
  expect(screen.getByRole('alert')).toHaveTextContent(toast);
});

test('9: offline, the reset reads "Ad unavailable" and Home still counts', async () => {
  const services = createOnboardedServices({ pastDays: [1000] });
  services.rewardedAd.setOnline(false);
  await renderApp(services);

  services.stepSource.setSteps({ [TODAY]: 1234 });
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Ad unavailable' })).toBeDisabled();
  expect(screen.getByTestId('today-steps')).toHaveTextContent('1,234');
});

test('10: with motion denied, an entry of 7,000 fills the ring', async () => {
  const services = createTestServices();
  services.stepSource.setPermissionStatus('denied');
  await renderApp(services);
  await pressButton('Start');

  await pressButton('Enter steps');
  await fillField(/^Steps on/, '7000');
  await pressButton('Save');

  expect(screen.getByTestId('today-steps')).toHaveTextContent('7,000');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

describe('11: the 20:00 reminder', () => {
  test('is due today while the quota is unmet', async () => {
    const services = createOnboardedServices({ todaySteps: 3000 });

    await renderApp(services);

    expect(services.notifier.getNextReminderTime()).toBe('2027-03-10T19:00:00.000Z');
  });

  test('skips today once the app is opened with the quota met', async () => {
    const services = createOnboardedServices({ todaySteps: 3000 });
    await renderApp(services);

    services.stepSource.setSteps({ [TODAY]: 6000 });
    await simulateForeground(services);

    expect(services.notifier.getNextReminderTime()).toBe('2027-03-11T19:00:00.000Z');
  });
});

test('12: feedback written offline is pending, then sent at the next online launch', async () => {
  const services = createOnboardedServices();
  services.feedbackClient.setOutcome('offline');
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Send feedback');
  await fillField('Your message', 'Tuck needs a winter scarf.');
  await pressButton('Send');
  await advanceTime(5000);
  expect(readStoredValue(services.storage, 'feedbackOutbox')).toMatchObject([
    { status: 'pending' },
  ]);

  services.feedbackClient.setOutcome('success');
  await relaunchApp(services);

  expect(readStoredValue(services.storage, 'feedbackOutbox')).toMatchObject([{ status: 'sent' }]);
});
