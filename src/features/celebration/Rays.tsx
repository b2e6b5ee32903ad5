import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const RAY_COUNT = 16;

export function Rays(): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const centerX = width / 2;
  const centerY = height * 0.24;

  function getEdgePoint(rayIndex: number): string {
    const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
    return `${centerX + height * Math.sin(angle)} ${centerY + height * Math.cos(angle)}`;
  }

  const rays = range(RAY_COUNT).map(
    index => `M${centerX} ${centerY}L${getEdgePoint(index)}L${getEdgePoint(index + 0.5)}z`,
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={rays.join('')} fill={colors.white} opacity={0.07} />
    </Svg>
  );
}
