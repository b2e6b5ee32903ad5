import { screen } from '@testing-library/react-native';
import { advanceTime, createOnboardedServices, pressButton, renderApp } from '../../test/renderApp';

test('keeps the splash screen until a slow first refresh has timed out', async () => {
  const services = createOnboardedServices();
  services.stepSource.getStepsForDate = () => new Promise(() => {});
  await renderApp(services);
  expect(services.hideSplash).not.toHaveBeenCalled();

  await advanceTime(5000);

  expect(services.hideSplash).toHaveBeenCalledTimes(1);
});

test('recovers from a render error with "Try again"', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const AdPlayerView = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderApp(createOnboardedServices({ pastDays: [4000] }), AdPlayerView);
  expect(screen.getByRole('heading', { name: 'Tuck tripped' })).toBeOnTheScreen();

  AdPlayerView.mockImplementation(() => null);
  await pressButton('Try again');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
});
