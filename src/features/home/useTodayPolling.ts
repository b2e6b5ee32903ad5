import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoresContext';

/**
 * Each poll is scheduled when the last has ended, so a slow sensor does not fill the action queue.
 * A poll that became due while polling was disabled runs as soon as it is enabled.
 */
export function useTodayPolling(isEnabled: boolean): void {
  const { stepSource, clock } = useServices();
  const { pollTodaySteps } = useActions();
  const lastPollEpochMs = useRef(clock.getEpochMs());

  useEffect(() => {
    let isPolling = isEnabled;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runPoll(): Promise<void> {
      await pollTodaySteps();
      lastPollEpochMs.current = clock.getEpochMs();
      schedulePoll();
    }

    function schedulePoll(): void {
      if (isPolling) {
        const intervalMs = stepSource.getPollIntervalMs();
        const elapsedMs = clock.getEpochMs() - lastPollEpochMs.current;
        timer = setTimeout(runPoll, clamp(intervalMs - elapsedMs, 0, intervalMs));
      }
    }

    schedulePoll();
    return () => {
      isPolling = false;
      clearTimeout(timer);
    };
  }, [isEnabled, stepSource, clock, pollTodaySteps]);
}
