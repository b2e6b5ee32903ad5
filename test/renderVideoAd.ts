import { act, screen } from '@testing-library/react-native';
import { createVideoAd } from '../src/platform/videoAd/createVideoAd';
import { advanceTime, createOnboardedServices, pressButton, renderApp } from './renderApp';

jest.mock('react-native-video', () => 'Video');

export function getVideoProps() {
  return screen.getByTestId('ad-video', { includeHiddenElements: true }).props;
}

export async function emitVideoEvent(propName, event = {}) {
  act(() => getVideoProps()[propName](event));
  await advanceTime(0);
}

/** Renders the app with a debt of 5,000 and the real player, whose video has not loaded yet. */
export async function renderVideoAd() {
  const { rewardedAd, AdPlayerView } = createVideoAd({ uri: 'file:///ad.mp4' });
  const services = { ...createOnboardedServices({ pastDays: [1000] }), rewardedAd };
  await renderApp(services, AdPlayerView);
  return services;
}

export async function startVideoAd() {
  const services = await renderVideoAd();
  await emitVideoEvent('onLoad', { duration: 15 });
  await pressButton('Reset with ad');
  await pressButton('Watch');
  return services;
}
