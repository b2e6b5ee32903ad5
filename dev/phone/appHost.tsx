import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { type AppProcess, createAppProcess } from './appProcess';
import type { Device } from './device';
import { ScriptedRenderError } from './views/withRenderFault';

/** Starts and stops the app as the operating system would. */
export interface AppHost {
  relaunchApp(): Promise<void>;
  closeApp(): Promise<void>;
  /** Launches the app if it is closed. */
  simulateForeground(): Promise<void>;
  runBackgroundRefresh(): Promise<void>;
  isAppOpen(): Promise<boolean>;
}

async function waitUntilActive({ appProps }: AppProcess): Promise<void> {
  await new Promise<void>(resolve => {
    const unsubscribe = appProps.stores.sessionStore.subscribe(({ isActive }) => {
      if (isActive) {
        unsubscribe();
        resolve();
      }
    });
  });
  // The first frame measures the layout, and the second shows what depends on it.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

export function createAppHost(device: Device, container: HTMLElement): AppHost {
  let openProcess: AppProcess | null = null;
  const root = createRoot(container, {
    onCaughtError(error) {
      if (error instanceof ScriptedRenderError) {
        // The fault occurs once, so that "Try again" recovers.
        device.deviceStore.setState({ fault: null });
      } else {
        console.error(error);
      }
    },
  });

  async function closeApp(): Promise<void> {
    flushSync(() => root.render(null));
    openProcess?.terminateProcess();
    openProcess = null;
    device.appLifecycle.setAppState('background');
  }

  async function relaunchApp(): Promise<void> {
    await closeApp();
    device.appLifecycle.setAppState('foreground');
    openProcess = createAppProcess(device);
    root.render(<App {...openProcess.appProps} />);
    await waitUntilActive(openProcess);
  }

  async function simulateForeground(): Promise<void> {
    if (openProcess === null) {
      return relaunchApp();
    }
    // Without a render in between, React would batch the two changes into none.
    flushSync(() => device.appLifecycle.setAppState('background'));
    device.appLifecycle.setAppState('foreground');
    return waitUntilActive(openProcess);
  }

  async function runBackgroundRefresh(): Promise<void> {
    const { appProps } = openProcess ?? createAppProcess(device);
    await appProps.stores.actions.runBackgroundRefresh();
  }

  return {
    relaunchApp,
    closeApp,
    simulateForeground,
    runBackgroundRefresh,
    isAppOpen: async () => openProcess !== null,
  };
}
