import { screen } from '@testing-library/react-native';
import { TODAY } from '../../../test/createTestServices';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  pressButton,
  renderApp,
  setAppState,
} from '../../../test/renderApp';

test.each([3, 7, 14, 30])('plays when the quota is met on day %i of a streak', async dayCount => {
  const services = createOnboardedServices({ pastDays: Array(dayCount - 1).fill(7000) });
  await renderApp(services);

  services.stepSource.setSteps({ [TODAY]: 6000 });
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: `${dayCount} days in a row!` })).toBeOnTheScreen();
});

test('does not play on day 4', async () => {
  await renderApp(createOnboardedServices({ pastDays: [7000, 7000, 7000], todaySteps: 6000 }));

  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('gives a success haptic', async () => {
  const services = createOnboardedServices({ pastDays: [7000, 7000], todaySteps: 6000 });

  await renderApp(services);

  expect(services.triggerHaptic.mock.calls).toEqual([['success']]);
});

test('plays after the entry sheet has closed', async () => {
  const services = createOnboardedServices({ pastDays: [7000, 7000] });
  services.stepSource.setPermissionStatus('denied');
  await renderApp(services);
  await pressButton('Enter steps');

  await fillField(/^Steps on/, '6000');
  await pressButton('Save');

  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  expect(screen.queryByTestId('steps-input', { includeHiddenElements: true })).toBeNull();
});

test('waits for the foreground when a background refresh finds the milestone', async () => {
  const services = createOnboardedServices({ pastDays: [7000, 7000] });
  const { actions } = await renderApp(services);
  await setAppState(services, 'background');
  services.stepSource.setSteps({ [TODAY]: 6000 });
  actions.runBackgroundRefresh();
  await advanceTime(0);
  expect(screen.queryByTestId('celebration')).toBeNull();

  await setAppState(services, 'foreground');

  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
});
