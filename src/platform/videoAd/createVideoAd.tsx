import type { ComponentType, ReactElement } from 'react';
import type { ReactVideoSource } from 'react-native-video';
import { useStore } from 'zustand';
import type { RewardedAd } from '../../services/RewardedAd';
import { createAdPlaybackStore } from './adPlaybackStore';
import { AdPlayer } from './AdPlayer';

export interface VideoAd {
  rewardedAd: RewardedAd;
  AdPlayerView: ComponentType;
}

export function createVideoAd(source: ReactVideoSource): VideoAd {
  const store = createAdPlaybackStore();

  function AdPlayerView(): ReactElement | null {
    const playback = useStore(store);
    if (playback.status === 'idle' || playback.status === 'failed') {
      return null;
    }
    return <AdPlayer key={playback.loadCount} source={source} playback={playback} />;
  }

  const rewardedAd: RewardedAd = {
    loadAd: store.getState().startLoading,
    showAd: store.getState().startShowing,
    getStatus: () => store.getState().status,
    subscribeToStatus: store.subscribe,
  };
  return { rewardedAd, AdPlayerView };
}
