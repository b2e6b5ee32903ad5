import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createOnboardedServices,
  pressButton,
  pullToRefresh,
  renderApp,
  simulateForeground,
} from '../../../test/renderApp';

const AD_LOAD_MS = 1000;

async function openSheet(seed = { pastDays: [1000] }) {
  const services = createOnboardedServices(seed);
  await renderApp(services);
  await advanceTime(AD_LOAD_MS);
  await pressButton('Reset with ad');
  return services;
}

test('is not offered for pending steps alone', async () => {
  await renderApp(createOnboardedServices({ todaySteps: 100 }));

  await advanceTime(AD_LOAD_MS);

  expect(screen.queryByRole('button', { name: 'Reset with ad' })).toBeNull();
});

test('shows that the ad is loading at launch', async () => {
  await renderApp(createOnboardedServices({ pastDays: [1000] }));

  expect(screen.getByRole('button', { name: 'Loading ad' })).toBeBusy();
});

test('keeps the debt when the user declines', async () => {
  await openSheet();

  await pressButton("I'll walk them off");

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('5,000');
});

test('keeps the debt and gives the reason when the ad fails', async () => {
  const { rewardedAd } = await openSheet();
  rewardedAd.setOutcome('error');

  await pressButton('Watch');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('5,000');
  expect(screen.getByRole('alert')).toHaveTextContent(/The video couldn't play/);
});

test('closes when midnight clears the debt', async () => {
  const { clock } = await openSheet({ pastDays: [5000], todaySteps: 9000 });

  clock.setTime('2027-03-11T00:00:00+01:00');
  await advanceTime(1000);
  await advanceTime(500);

  expect(screen.queryByRole('button', { name: 'Watch' })).toBeNull();
});

test('keeps the streak', async () => {
  await openSheet({ pastDays: [1000, 6000, 6000, 6000, 6000] });

  await pressButton('Watch');

  expect(screen.getByTestId('streak-badge')).toHaveTextContent('4 days in a row');
});

test('loads the next ad after a showing', async () => {
  const { rewardedAd } = await openSheet();

  await pressButton('Watch');

  expect(rewardedAd.getStatus()).toBe('loading');
});

test('removes the toast after 3.2 s', async () => {
  await openSheet();
  await pressButton('Watch');

  await advanceTime(3200);

  expect(screen.queryByText('Reverse steps cleared')).toBeNull();
});

test.each([
  ['foreground', simulateForeground],
  ['pull to refresh', pullToRefresh],
])('retries a failed load on %s', async (_trigger, triggerRetry) => {
  const services = createOnboardedServices({ pastDays: [1000] });
  services.rewardedAd.setOnline(false);
  await renderApp(services);
  await advanceTime(AD_LOAD_MS);

  services.rewardedAd.setOnline(true);
  await triggerRetry(services);
  await advanceTime(AD_LOAD_MS);

  expect(screen.getByRole('button', { name: 'Reset with ad' })).toBeEnabled();
});
