import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TODAY } from '../../../test/createTestServices';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const CHART_DAY = /^\w+day, \w{3} \d+:/;

async function openHistory(seed) {
  const services = createOnboardedServices(seed);
  await renderApp(services);
  await openTab('History');
  return services;
}

test('invites the first walk when there are no steps', async () => {
  await openHistory();

  expect(screen.getByText('Walk today to see your first bar')).toBeOnTheScreen();
  expect(screen.getByTestId('achievement-rate')).toHaveTextContent('—');
});

test.each([7, 14, 30])('shows %i days', async dayCount => {
  await openHistory({ pastDays: Array(40).fill(5000) });

  await pressControl('radio', `${dayCount} days`);

  expect(screen.getAllByLabelText(CHART_DAY)).toHaveLength(dayCount);
});

test('leaves the days before onboarding blank', async () => {
  await openHistory({ pastDays: [5000] });

  expect(screen.getAllByLabelText(CHART_DAY)).toHaveLength(2);
});

test('marks each met day with a check', async () => {
  await openHistory({ pastDays: [7000, 5000, 6000] });

  expect(screen.getAllByTestId('met-check')).toHaveLength(2);
});

test('counts today in the total steps and not in the achievement rate', async () => {
  await openHistory({ pastDays: [7000, 5000], todaySteps: 6500 });

  expect(screen.getByTestId('total-steps')).toHaveTextContent('18,500');
  expect(screen.getByTestId('achievement-rate')).toHaveTextContent('50.0%');
});

test('shows the steps that were counted while Home was open', async () => {
  const services = await openHistory({ todaySteps: 100 });
  await openTab('Home');
  services.stepSource.setSteps({ [TODAY]: 900 });
  await advanceTime(1000);

  await openTab('History');

  expect(screen.getByTestId('total-steps')).toHaveTextContent('900');
});

test.each([
  [/^Monday, Mar 8/, /2,500 added/],
  [/^Tuesday, Mar 9/, /2,450 won back/],
])('shows what the day %s did to the debt', async (dayLabel, expectedEffect) => {
  await openHistory({ pastDays: [3500, 8450] });

  await pressButton(dayLabel);

  expect(screen.getByTestId('day-details')).toHaveTextContent(expectedEffect);
});

test('selects the day under a dragging finger', async () => {
  await openHistory({ pastDays: Array(6).fill(5000) });
  fireEvent(screen.getByTestId('step-chart'), 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });

  act(() => {
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { state: State.ACTIVE, x: 200 },
      { state: State.ACTIVE, x: 50 },
    ]);
  });

  expect(screen.getByTestId('day-details')).toHaveTextContent(/^Friday, Mar 5/);
});

test('repairs a day without data in sensor mode', async () => {
  await openHistory({ pastDays: [null] });
  await pressButton('Tuesday, Mar 9: no steps were recorded.');

  await pressButton('Enter steps');
  await fillField('Steps on Tuesday, Mar 9', '6200');
  await pressButton('Save');

  expect(screen.getByTestId('day-details')).toHaveTextContent(/6,200.*Quota met/);
});

test.each([
  ['has a sensor record', /^Tuesday, Mar 9/],
  ['is older than six days', /^Wednesday, Mar 3/],
])('offers no entry for a day that %s', async (_reason, dayLabel) => {
  await openHistory({ pastDays: [null, null, null, null, null, null, 5000] });
  await pressControl('radio', '14 days');

  await pressButton(dayLabel);

  expect(screen.queryByRole('button', { name: 'Enter steps' })).toBeNull();
});

test('shows the average and the best day of an earlier period', async () => {
  await openHistory({ pastDays: [9000, 2000, ...Array(6).fill(5000)] });

  await pressButton('Earlier period');

  expect(screen.getByText('5,500')).toBeOnTheScreen();
  expect(screen.getByText('Best day, Mar 2')).toBeOnTheScreen();
});

test('does not page past the onboarding date', async () => {
  await openHistory({ pastDays: Array(8).fill(5000) });

  await pressButton('Earlier period');

  expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
});

test('leaves an earlier period that a corrected clock has removed', async () => {
  const { clock } = await openHistory({ pastDays: Array(8).fill(5000) });
  await pressButton('Earlier period');

  clock.setTime('2027-03-04T12:00:00+01:00');
  await advanceTime(1000);

  expect(screen.getAllByLabelText(CHART_DAY)).toHaveLength(3);
});

test('keeps the badges of a broken streak', async () => {
  await openHistory({ pastDays: [...Array(7).fill(7000), 100] });

  expect(screen.getAllByLabelText(/^You earned/)).toHaveLength(2);
});
