import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { ART_HEIGHT, ART_WIDTH } from './poses';

interface ArtLayerProps {
  transform?: string;
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Each moving part is a view of its own, so animating it does not redraw any SVG. */
export function ArtLayer({ transform, style, children }: ArtLayerProps): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}>
        <G transform={transform}>{children}</G>
      </Svg>
    </Animated.View>
  );
}
