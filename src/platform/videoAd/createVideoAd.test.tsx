import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, setAppState } from '../../../test/renderApp';
import {
  emitVideoEvent,
  getVideoProps,
  renderVideoAd,
  startVideoAd,
} from '../../../test/renderVideoAd';

test('loads while paused', async () => {
  await renderVideoAd();

  await emitVideoEvent('onLoad', { duration: 15 });

  expect(getVideoProps().paused).toBe(true);
  expect(screen.getByRole('button', { name: 'Reset with ad' })).toBeEnabled();
});

test.each([
  ['the source cannot load', () => emitVideoEvent('onError')],
  ['loading takes 30 s', () => advanceTime(30_000)],
])('is unavailable when %s', async (_cause, failLoading) => {
  await renderVideoAd();

  await failLoading();

  expect(screen.getByRole('button', { name: 'Ad unavailable' })).toBeOnTheScreen();
});

test('shows the time left', async () => {
  await startVideoAd();

  await emitVideoEvent('onProgress', { currentTime: 4.3 });

  expect(screen.getByText('11 s left')).toBeOnTheScreen();
});

test('mutes on request', async () => {
  await startVideoAd();

  await pressButton('Mute');

  expect(getVideoProps().muted).toBe(true);
});

test('clears the debt at the end of the video', async () => {
  await startVideoAd();

  await emitVideoEvent('onEnd');

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('0');
});

test('resets once for a repeated end event', async () => {
  const { storage } = await startVideoAd();
  const setString = jest.spyOn(storage, 'setString');
  const { onEnd } = getVideoProps();

  act(onEnd);
  await advanceTime(0);
  act(onEnd);
  await advanceTime(0);

  expect(setString.mock.calls.filter(([key]) => key === 'stepHistory')).toHaveLength(1);
});

test('starts one showing for a double tap on "Watch"', async () => {
  const { rewardedAd } = await renderVideoAd();
  const showAd = jest.spyOn(rewardedAd, 'showAd');
  await emitVideoEvent('onLoad', { duration: 15 });
  await pressButton('Reset with ad');

  fireEvent.press(screen.getByRole('button', { name: 'Watch' }));
  await pressButton('Watch');

  expect(showAd).toHaveBeenCalledTimes(1);
});

test('ignores an end event that arrives after the user closed the video', async () => {
  await startVideoAd();
  const { onEnd } = getVideoProps();

  await pressButton('Close video');
  act(onEnd);
  await advanceTime(0);

  expect(screen.getByTestId('debt-balance')).toHaveTextContent('5,000');
});

test('ends with an error toast after a stall of 30 s', async () => {
  await startVideoAd();

  await advanceTime(30_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/The video couldn't play/);
  expect(screen.getByTestId('debt-balance')).toHaveTextContent('5,000');
});

test('keeps playing past 30 s while the position advances', async () => {
  await startVideoAd();

  await advanceTime(20_000);
  await emitVideoEvent('onProgress', { currentTime: 5 });
  await advanceTime(20_000);

  expect(getVideoProps().paused).toBe(false);
});

test('pauses in the background, which does not count as a stall', async () => {
  const services = await startVideoAd();

  await setAppState(services, 'background');
  await advanceTime(60_000);

  expect(getVideoProps().paused).toBe(true);
  expect(services.rewardedAd.getStatus()).toBe('showing');
});

test('resumes on returning to the foreground', async () => {
  const services = await startVideoAd();

  await setAppState(services, 'background');
  await setAppState(services, 'foreground');

  expect(getVideoProps().paused).toBe(false);
});

test('keeps playing in the inactive state of iOS', async () => {
  await startVideoAd();

  expect(getVideoProps().playWhenInactive).toBe(true);
});

test('allows display sleep while preloading', async () => {
  await renderVideoAd();

  expect(getVideoProps().preventsDisplaySleepDuringVideoPlayback).toBe(false);
});

test('prevents display sleep while showing', async () => {
  await startVideoAd();

  expect(getVideoProps().preventsDisplaySleepDuringVideoPlayback).toBe(true);
});

test('requests no audio focus', async () => {
  await startVideoAd();

  expect(getVideoProps().disableFocus).toBe(true);
});

test('mutes when the headphones disconnect', async () => {
  await startVideoAd();

  await emitVideoEvent('onAudioBecomingNoisy');

  expect(getVideoProps().muted).toBe(true);
});
