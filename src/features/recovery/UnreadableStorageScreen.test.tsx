import { screen } from '@testing-library/react-native';
import { createOnboardedServices, pressButton, renderApp } from '../../../test/renderApp';

const TITLE = "Trundle can't read your data";

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a newer format version', '{"version":2,"data":{}}'],
])('reports %s and overwrites nothing', async (_fault, storedText) => {
  const services = createOnboardedServices();
  services.storage.setString('stepHistory', storedText);
  const storedValues = new Map(services.storage.values);

  await renderApp(services);
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

test('opens Home when the data is readable at the next attempt', async () => {
  const services = createOnboardedServices({ pastDays: [4000] });
  jest.spyOn(services.storage, 'getString').mockImplementationOnce(() => {
    throw new Error('file is locked');
  });
  await renderApp(services);

  await pressButton('Try again');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
});

test('starts over after a confirmation', async () => {
  const services = createOnboardedServices();
  services.storage.setString('settings', 'not JSON');
  await renderApp(services);

  await pressButton('Start over');
  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
