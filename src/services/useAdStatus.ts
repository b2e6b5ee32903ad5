import { useSyncExternalStore } from 'react';
import type { AdStatus } from './RewardedAd';
import { useServices } from './ServicesContext';

export function useAdStatus(): AdStatus {
  const { rewardedAd } = useServices();
  return useSyncExternalStore(rewardedAd.subscribeToStatus, rewardedAd.getStatus);
}
