import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AdResult, AdStatus } from '../../services/RewardedAd';

export interface AdPlaybackState {
  status: AdStatus;
  /** Each load gets a new player instance, so a showing always starts at the first frame. */
  loadCount: number;
  startLoading(): void;
  finishLoading(): void;
  startShowing(): Promise<AdResult>;
  /** Has no effect unless the ad is showing, so a repeated end event rewards once. */
  finishShowing(result: AdResult): void;
  reportError(): void;
}

export function createAdPlaybackStore(): StoreApi<AdPlaybackState> {
  let resolveShowing: (result: AdResult) => void;

  return createStore<AdPlaybackState>((set, get) => ({
    status: 'idle',
    loadCount: 0,
    startLoading() {
      const { status, loadCount } = get();
      if (status === 'idle' || status === 'failed') {
        set({ status: 'loading', loadCount: loadCount + 1 });
      }
    },
    finishLoading() {
      if (get().status === 'loading') {
        set({ status: 'ready' });
      }
    },
    async startShowing() {
      if (get().status !== 'ready') {
        return 'error';
      }
      return new Promise(resolve => {
        resolveShowing = resolve;
        set({ status: 'showing' });
      });
    },
    finishShowing(result) {
      if (get().status === 'showing') {
        set({ status: 'idle' });
        resolveShowing(result);
      }
    },
    reportError() {
      if (get().status === 'showing') {
        get().finishShowing('error');
      } else {
        set({ status: 'failed' });
      }
    },
  }));
}
