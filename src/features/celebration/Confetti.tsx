import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useEasedValue } from '../../components/useEasedValue';
import { GRADIENTS } from '../../theme/colors';

const PIECE_COUNT = 44;
const FALL_DURATION_MS = 3000;

/** Multiples of these two numbers, modulo 1, cover a rectangle evenly without forming a grid. */
const X_STRIDE = 0.7548777;
const Y_STRIDE = 0.5698403;

interface PieceProps {
  index: number;
  fallProgress: SharedValue<number>;
}

function Piece({ index, fallProgress }: PieceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const left = ((index * X_STRIDE) % 1) * width + 14 * Math.sin(index * 7);
  const top = ((index * Y_STRIDE) % 1) * height * 0.46;
  const fallDistance = height * (0.5 + (index % 5) * 0.12);
  const backgroundColor = GRADIENTS.rainbow[index % GRADIENTS.rainbow.length];

  const fallStyle = useAnimatedStyle(() => {
    const remaining = 1 - fallProgress.get();
    return {
      transform: [
        { translateX: 24 * Math.sin(index + 9 * remaining) },
        { translateY: -remaining * fallDistance },
        { rotate: `${index * 47 + remaining * 720}deg` },
      ],
    };
  });

  const shapeStyle = index % 3 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[shapeStyle, { left, top, backgroundColor }, fallStyle]} />;
}

/** Falls from above the screen and comes to rest above the text. */
export function Confetti(): ReactElement {
  const fallProgress = useEasedValue(1, FALL_DURATION_MS);
  return (
    <>
      {range(PIECE_COUNT).map(index => (
        <Piece key={index} index={index} fallProgress={fallProgress} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', width: 10, height: 10, borderRadius: 5 },
  strip: { position: 'absolute', width: 14, height: 7, borderRadius: 2 },
});
