import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { MascotStage } from '../../domain/mascot';
import { ArtLayer } from './ArtLayer';
import { Backdrop } from './Backdrop';
import { Body } from './Body';
import { EYES } from './Eyes';
import { Head } from './Head';
import { Parcel, PARCEL_SHAPES } from './Parcel';
import { ART_HEIGHT, ART_WIDTH, POSES } from './poses';
import { useMascotMotion } from './useMascotMotion';

interface MascotProps {
  stage: MascotStage;
  parcelCount: number;
  width: number;
  /** Breathes and blinks while true. */
  isAnimated?: boolean;
  /** Hops each time this number rises. */
  hopCount?: number;
}

/** Decorative: the caller supplies any description for screen readers. */
export const Mascot = memo(function MascotArt(props: MascotProps): ReactElement {
  const { stage, parcelCount, width, isAnimated = false, hopCount = 0 } = props;
  const pose = POSES[stage];
  const { head, lift = 0, tilt = 0 } = pose;
  const scale = width / ART_WIDTH;
  const headTransform = `translate(${head.x} ${head.y}) rotate(${head.angle})`;
  const { breath, blink, hop } = useMascotMotion(isAnimated, hopCount);

  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -(lift + 26 * hop.get() + 1.4 * breath.get()) * scale },
      { rotate: `${tilt}deg` },
      { scaleY: 1 + 0.025 * breath.get() },
    ],
  }));
  const blinkStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: 1 - 0.85 * blink.get() }] }));

  return (
    <View aria-hidden style={{ width, height: ART_HEIGHT * scale }}>
      <ArtLayer>
        <Backdrop stage={stage} />
      </ArtLayer>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transformOrigin: [110 * scale, 150 * scale, 0] },
          bodyStyle,
        ]}
      >
        <ArtLayer>
          <Body pose={pose} />
        </ArtLayer>
        {PARCEL_SHAPES.map((shape, index) => (
          <Parcel key={index} shape={shape} isCarried={index < parcelCount} scale={scale} />
        ))}
        <ArtLayer transform={headTransform}>
          <Head stage={stage} />
        </ArtLayer>
        <ArtLayer
          transform={headTransform}
          style={[{ transformOrigin: [0, (head.y + 6) * scale, 0] }, blinkStyle]}
        >
          {EYES[stage]}
        </ArtLayer>
      </Animated.View>
    </View>
  );
});
