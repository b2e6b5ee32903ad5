import { createVideoAd, type VideoAd } from '../../src/platform/videoAd/createVideoAd';
import { createFakeRewardedAd } from '../standIns/fakeRewardedAd';
import type { Device } from './device';

function EmptyPlayerView(): null {
  return null;
}

/** Returns the real player or the fake, as the device's `adOutcome` selects at launch. */
export function createPreviewAd({ deviceStore }: Device): VideoAd {
  const { adOutcome, fault } = deviceStore.getState();
  const fakeAd = createFakeRewardedAd();
  if (fault === 'stalledAdLoad') {
    return { rewardedAd: { ...fakeAd, getStatus: () => 'loading' }, AdPlayerView: EmptyPlayerView };
  }
  if (adOutcome === 'video') {
    return createVideoAd({ uri: '/walking-tip.mp4' });
  }

  function loadAd(): void {
    fakeAd.setOnline(deviceStore.getState().networkStatus === 'online');
    fakeAd.loadAd();
  }

  fakeAd.setOutcome(adOutcome);
  return { rewardedAd: { ...fakeAd, loadAd }, AdPlayerView: EmptyPlayerView };
}
