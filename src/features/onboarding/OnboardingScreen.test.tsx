import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { fillField, openTab, pressButton, relaunchApp, renderApp } from '../../../test/renderApp';
import { readStoredValue } from '../../store/persistence/storedValues';

test('offers a quota of 6,000 and a weight of 60 kg', async () => {
  await renderApp(createTestServices());

  expect(screen.getByLabelText('Daily quota')).toHaveDisplayValue('6000');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('60');
});

test('saves numbers typed with separators', async () => {
  const services = createTestServices();
  await renderApp(services);

  await fillField('Daily quota', ' 7.500 ');
  await fillField('Weight', '72,5');
  await pressButton('Start');

  expect(readStoredValue(services.storage, 'settings')).toMatchObject({
    dailyQuota: 7500,
    weightKg: 72.5,
  });
});

test('fills the quota from a preset', async () => {
  await renderApp(createTestServices());

  await pressButton('10,000 steps');

  expect(screen.getByLabelText('Daily quota')).toHaveDisplayValue('10000');
});

test.each([
  ['Daily quota', '6050', 'Quota must be a multiple of 100'],
  ['Daily quota', 'lots', 'Use digits only, like 6000'],
  ['Weight', '60.25', 'Use one decimal at most, like 72.5'],
  ['Weight', '', 'Weight must be 20–300 kg'],
])('names the cause when %s is "%s"', async (label, text, expectedMessage) => {
  await renderApp(createTestServices());

  await fillField(label, text);
  await pressButton('Start');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('announces a field error to the screen reader', async () => {
  await renderApp(createTestServices());

  await fillField('Daily quota', '800');
  await pressButton('Start');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Quota must be 1,000–50,000',
  );
});

test('does not ask for notifications until the motion prompt is answered', async () => {
  const services = createTestServices();
  services.stepSource.requestPermission = () => new Promise(() => {});
  await renderApp(services);

  await pressButton('Start');

  expect(screen.getByRole('button', { name: 'Waiting for your phone' })).toBeBusy();
  expect(services.notifier.calls).toEqual([]);
});

test('schedules the 20:00 reminder after the notification prompt', async () => {
  const services = createTestServices();
  await renderApp(services);

  await pressButton('Start');

  expect(services.notifier.calls).toEqual([
    { method: 'requestPermission' },
    { method: 'scheduleDailyReminder', time: '20:00' },
  ]);
});

test('leads to Home when both permissions are denied', async () => {
  const services = createTestServices();
  services.stepSource.setPermissionStatus('denied');
  services.notifier.setPermissionStatus('denied');
  await renderApp(services);

  await pressButton('Start');

  expect(screen.getByTestId('tab-home')).toBeSelected();
});

test('is not shown at the second launch', async () => {
  const services = createTestServices();
  await renderApp(services);
  await fillField('Daily quota', '8000');
  await pressButton('Start');

  await relaunchApp(services);
  await openTab('Settings');

  expect(screen.getByText('8,000 steps')).toBeOnTheScreen();
});

test('keeps the typed values when the write fails', async () => {
  const services = createTestServices();
  services.storage.setString = () => {
    throw new Error('disk full');
  };
  await renderApp(services);

  await fillField('Daily quota', '8000');
  await pressButton('Start');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(screen.getByLabelText('Daily quota')).toHaveDisplayValue('8000');
});
