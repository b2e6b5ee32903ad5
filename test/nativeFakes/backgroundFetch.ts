import type { HeadlessEvent } from 'react-native-background-fetch';

type TaskCallback = (taskId: string) => unknown;

/** react-native-background-fetch. The `emit` methods stand for the system's scheduler. */
export function createFakeBackgroundFetch() {
  let onEvent: TaskCallback;
  let onTimeout: TaskCallback;
  let runHeadlessTask: (event: HeadlessEvent) => Promise<void>;

  return {
    emitEvent: (taskId: string) => onEvent(taskId),
    emitTimeout: (taskId: string) => onTimeout(taskId),
    emitHeadlessEvent: (event: HeadlessEvent) => runHeadlessTask(event),

    finish: jest.fn(),

    configure: jest.fn(async (_config, eventCallback, timeoutCallback) => {
      onEvent = eventCallback;
      onTimeout = timeoutCallback;
    }),

    registerHeadlessTask(task: typeof runHeadlessTask) {
      runHeadlessTask = task;
    },
  };
}
