import { screen } from '@testing-library/react-native';
import { fillField, openSettings, pressAndroidBack, pressButton } from '../../test/renderApp';
import { startVideoAd } from '../../test/renderVideoAd';

test('closes a sheet and leaves the tab below it selected', async () => {
  await openSettings();
  await pressButton('Weight: 60 kg');

  await pressAndroidBack();

  expect(screen.getByTestId('tab-settings')).toBeSelected();
});

test('asks before it discards unsent feedback', async () => {
  await openSettings();
  await pressButton('Send feedback');
  await fillField('Your message', 'Half a thought');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Discard your message?' })).toBeOnTheScreen();
});

test('dismisses the video without a reward', async () => {
  await startVideoAd();

  await pressAndroidBack();

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('5,000');
});
