import { Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { AppLifecycle } from '../services/AppLifecycle';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // Minutes. This is the shortest interval that either system allows; both may run less often.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Call at start-up, outside React: a headless start on Android mounts no component. */
export function registerBackgroundRefresh(
  runRefresh: () => Promise<unknown>,
  appLifecycle: AppLifecycle,
): void {
  // The system grants less background time to an app that leaves a task unfinished.
  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await runRefresh();
    } catch (error) {
      console.warn(`background task "${taskId}" failed`, error);
    }
    finishTask(taskId);
  }

  function scheduleTask(): void {
    // iOS rejects when the user has switched Background App Refresh off, which needs no handling.
    BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask).catch(() => {});
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  if (Platform.OS === 'android' && appLifecycle.getAppState() === 'background') {
    // On Android `configure` ends the running task, so a headless start must not call it.
    const unsubscribe = appLifecycle.subscribeToAppState(() => {
      unsubscribe();
      scheduleTask();
    });
  } else {
    scheduleTask();
  }
}
