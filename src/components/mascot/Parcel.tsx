import { type ReactElement, useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { G, Rect } from 'react-native-svg';
import { ArtLayer } from './ArtLayer';
import { ART_COLORS } from './poses';

/** From the bottom of the stack to its top. */
export const PARCEL_SHAPES = [
  { x: 86, y: 80, angle: -3, width: 58, height: 27, color: ART_COLORS.amber },
  { x: 81, y: 56, angle: 4, width: 48, height: 23, color: ART_COLORS.salmon },
  { x: 88, y: 35, angle: -6, width: 40, height: 20, color: ART_COLORS.violet },
  { x: 83, y: 17, angle: 7, width: 30, height: 17, color: ART_COLORS.amber },
];

interface ParcelProps {
  shape: (typeof PARCEL_SHAPES)[number];
  /** The parcel falls off the shell when this turns false. */
  isCarried: boolean;
  /** Points per art unit. */
  scale: number;
}

export function Parcel({ shape, isCarried, scale }: ParcelProps): ReactElement {
  const { x, y, angle, width, height, color } = shape;
  const fallProgress = useSharedValue(isCarried ? 0 : 1);

  useEffect(() => {
    fallProgress.set(isCarried ? 0 : withTiming(1, { duration: 1100, easing: Easing.linear }));
  }, [fallProgress, isCarried]);

  const fallStyle = useAnimatedStyle(() => {
    const progress = fallProgress.get();
    const arcHeight = 140 * progress * (1 - progress);
    return {
      opacity: Math.min(1, 4 * (1 - progress)),
      transform: [
        { translateX: (y - 170) * progress * scale },
        { translateY: ((195 - y) * progress ** 2 - arcHeight) * scale },
        { rotate: `${-200 * progress}deg` },
      ],
    };
  });

  return (
    <ArtLayer style={[{ transformOrigin: [x * scale, y * scale, 0] }, fallStyle]}>
      <G transform={`translate(${x} ${y}) rotate(${angle})`}>
        <Rect x={-width / 2} y={-height / 2} width={width} height={height} rx={5} fill={color} />
        <Rect
          x={-width / 2}
          y={height / 2 - 6}
          width={width}
          height={6}
          rx={3}
          fill={ART_COLORS.outline}
          opacity={0.1}
        />
        <Rect
          x={-4}
          y={-height / 2}
          width={8}
          height={height}
          fill={ART_COLORS.highlight}
          opacity={0.55}
        />
      </G>
    </ArtLayer>
  );
}
