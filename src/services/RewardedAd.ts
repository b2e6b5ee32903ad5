export type AdStatus = 'idle' | 'loading' | 'ready' | 'showing' | 'failed';

export type AdResult = 'rewarded' | 'dismissed' | 'error';

export interface RewardedAd {
  /** Moves the status from `idle` or `failed` to `loading`, then to `ready` or `failed`. */
  loadAd(): void;
  /** Resolves when the showing ends and the status is `idle`. Resolves `error` unless `ready`. */
  showAd(): Promise<AdResult>;
  getStatus(): AdStatus;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToStatus(listener: () => void): () => void;
}
