import { screen } from '@testing-library/react-native';
import {
  createOnboardedServices,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { createStores } from '../../store/createStores';

const TITLE = 'Welcome back!';

test('separates met days, missed days and days without data', async () => {
  const services = createOnboardedServices({ today: '2027-03-04' });
  services.stepSource.setSteps({ '2027-03-07': 4000, '2027-03-08': 7000, '2027-03-09': 8500 });

  await renderApp(services);

  expect(screen.getByLabelText('Days met: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days missed: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days with no data: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reverse steps added: 20,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps won back: 3,500')).toBeOnTheScreen();
});

test('does not appear after two days', async () => {
  await renderApp(createOnboardedServices({ today: '2027-03-08' }));

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('appears once', async () => {
  const services = createOnboardedServices({ today: '2027-03-07' });
  await renderApp(services);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();

  await relaunchApp(services);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('appears although a background refresh has finalized the days', async () => {
  const services = createOnboardedServices({ today: '2027-03-07' });
  await createStores(services).actions.runBackgroundRefresh();

  await renderApp(services);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('waits until the celebration is closed', async () => {
  const services = createOnboardedServices({ today: '2027-03-07' });
  services.stepSource.setSteps({ '2027-03-08': 7000, '2027-03-09': 7000, '2027-03-10': 7000 });
  await renderApp(services);
  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();

  await pressButton('Keep going');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
