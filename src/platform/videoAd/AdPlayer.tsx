import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Video, { type ReactVideoSource } from 'react-native-video';
import { useTheme } from 'styled-components/native';
import { useIsForeground } from '../../services/useIsForeground';
import { AdControls, CONTROL_BAR_HEIGHT } from './AdControls';
import type { AdPlaybackState } from './adPlaybackStore';

const STALL_TIMEOUT_MS = 30_000;

interface AdPlayerProps {
  source: ReactVideoSource;
  playback: AdPlaybackState;
}

/** react-native-video has no preload method, so this player loads while paused and hidden. */
export function AdPlayer({ source, playback }: AdPlayerProps): ReactElement {
  const { status, finishLoading, finishShowing, reportError } = playback;
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const isShowing = status === 'showing';

  // Each change of the position restarts the timer.
  useEffect(() => {
    if (status === 'ready' || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(reportError, STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isForeground, positionSeconds, reportError]);

  const shownStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.playerBackground }];
  return (
    <View
      aria-hidden={!isShowing}
      collapsable={false}
      style={isShowing ? shownStyle : styles.hidden}
    >
      <View
        style={[StyleSheet.absoluteFill, isShowing && { top: top + CONTROL_BAR_HEIGHT, bottom }]}
        collapsable={false}
      >
        <Video
          testID="ad-video"
          source={source}
          style={StyleSheet.absoluteFill}
          resizeMode="contain"
          controls={false}
          paused={!isShowing || !isForeground}
          muted={isMuted}
          // Android applies this to a paused player too.
          preventsDisplaySleepDuringVideoPlayback={isShowing}
          // Otherwise the iOS player pauses under Control Center and does not resume.
          playWhenInactive
          // The Android player requests permanent audio focus, which stops other apps' music.
          disableFocus
          // iOS pauses when headphones disconnect. A change of `muted` also applies `paused` again.
          onAudioBecomingNoisy={() => setIsMuted(true)}
          onLoad={({ duration }) => {
            setDurationSeconds(duration);
            finishLoading();
          }}
          onProgress={({ currentTime }) => setPositionSeconds(Math.floor(currentTime))}
          onEnd={() => finishShowing('rewarded')}
          onError={reportError}
        />
      </View>
      {isShowing && (
        <AdControls
          secondsLeft={Math.max(0, Math.round(durationSeconds) - positionSeconds)}
          isMuted={isMuted}
          onToggleMute={() => setIsMuted(!isMuted)}
          onClose={() => finishShowing('dismissed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Off screen, because a SurfaceView ignores opacity before Android 14.
  hidden: { position: 'absolute', left: -2, width: 1, height: 1 },
});
