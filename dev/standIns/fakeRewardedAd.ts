import { createStore } from 'zustand/vanilla';
import type { AdResult, AdStatus, RewardedAd } from '../../src/services/RewardedAd';

const LOAD_DURATION_MS = 1000;

/** `unavailable` makes each load fail. */
export type FakeAdOutcome = AdResult | 'unavailable';

export interface FakeRewardedAd extends RewardedAd {
  setOutcome(outcome: FakeAdOutcome): void;
  /** Loads fail while offline. An ad that is already loaded still plays. */
  setOnline(isOnline: boolean): void;
}

export function createFakeRewardedAd(): FakeRewardedAd {
  const statusStore = createStore<AdStatus>(() => 'idle');
  let outcome: FakeAdOutcome = 'rewarded';
  let isOnline = true;

  function finishLoading(): void {
    statusStore.setState(isOnline && outcome !== 'unavailable' ? 'ready' : 'failed');
  }

  return {
    getStatus: statusStore.getState,
    subscribeToStatus: statusStore.subscribe,
    loadAd() {
      if (['idle', 'failed'].includes(statusStore.getState())) {
        statusStore.setState('loading');
        setTimeout(finishLoading, LOAD_DURATION_MS);
      }
    },
    async showAd() {
      if (statusStore.getState() !== 'ready') {
        return 'error';
      }
      statusStore.setState('showing');
      await Promise.resolve();
      statusStore.setState('idle');
      return outcome === 'unavailable' ? 'error' : outcome;
    },
    setOutcome(newOutcome) {
      outcome = newOutcome;
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
    },
  };
}
