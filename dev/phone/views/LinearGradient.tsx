import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from '../../../src/services/nativeViews';

/** Keeps the direction from `start` to `end`, and always spans the whole view. */
export function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: LinearGradientProps): ReactElement {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>;
}
