import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createFakeAppState } from '../../test/nativeFakes/appState';
import { createFakeBackgroundFetch } from '../../test/nativeFakes/backgroundFetch';
import { createAppLifecycle } from './appLifecycle';
import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({}));

function startProcess(platform, appStatus) {
  jest.replaceProperty(Platform, 'OS', platform);
  const backgroundFetch = Object.assign(BackgroundFetch, createFakeBackgroundFetch());
  const appState = createFakeAppState(appStatus);
  const runRefresh = jest.fn(async () => {});
  registerBackgroundRefresh(runRefresh, createAppLifecycle(appState));
  return { backgroundFetch, appState, runRefresh };
}

afterEach(() => jest.restoreAllMocks());

test('refreshes after a background launch on iOS', async () => {
  const { backgroundFetch, runRefresh } = startProcess('ios', 'background');

  await backgroundFetch.emitEvent('task-1');

  expect(runRefresh).toHaveBeenCalledTimes(1);
});

test('finishes the task only when the refresh has ended', async () => {
  const { backgroundFetch } = startProcess('ios', 'active');

  const task = backgroundFetch.emitEvent('task-1');
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  await task;

  expect(backgroundFetch.finish.mock.calls).toEqual([['task-1']]);
});

test('finishes the task when the refresh rejects', async () => {
  const { backgroundFetch, runRefresh } = startProcess('ios', 'active');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  runRefresh.mockRejectedValue(new Error('write failed'));

  await backgroundFetch.emitEvent('task-1');

  expect(backgroundFetch.finish.mock.calls).toEqual([['task-1']]);
});

test('finishes the task at the timeout while the refresh is pending', () => {
  const { backgroundFetch, runRefresh } = startProcess('ios', 'active');
  runRefresh.mockReturnValue(new Promise(() => {}));
  backgroundFetch.emitEvent('task-1');

  backgroundFetch.emitTimeout('task-1');

  expect(backgroundFetch.finish.mock.calls).toEqual([['task-1']]);
});

describe('on Android', () => {
  test('schedules a task that survives termination and reboot', () => {
    const { backgroundFetch } = startProcess('android', 'active');

    expect(backgroundFetch.configure.mock.lastCall[0]).toMatchObject({
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  test('runs a headless task to completion', async () => {
    const { backgroundFetch, runRefresh } = startProcess('android', 'background');

    await backgroundFetch.emitHeadlessEvent({ taskId: 'task-1', timeout: false });

    expect(runRefresh).toHaveBeenCalledTimes(1);
    expect(backgroundFetch.finish.mock.calls).toEqual([['task-1']]);
  });

  test('finishes a headless task that has timed out without another refresh', async () => {
    const { backgroundFetch, runRefresh } = startProcess('android', 'background');

    await backgroundFetch.emitHeadlessEvent({ taskId: 'task-1', timeout: true });

    expect(runRefresh).not.toHaveBeenCalled();
    expect(backgroundFetch.finish.mock.calls).toEqual([['task-1']]);
  });

  test('does not call configure during a headless start', () => {
    const { backgroundFetch } = startProcess('android', 'background');

    expect(backgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('calls configure once when the app is opened after a headless start', () => {
    const { backgroundFetch, appState } = startProcess('android', 'background');

    appState.emitStatus('active');
    appState.emitStatus('background');
    appState.emitStatus('active');

    expect(backgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});
