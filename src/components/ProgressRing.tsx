import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { GRADIENTS } from '../theme/colors';
import { SvgGradient } from './SvgGradient';
import { useEasedValue } from './useEasedValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 900;

interface ProgressRingProps {
  /** From 0 to 100. */
  percent: number;
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

export function ProgressRing({
  percent,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = useEasedValue(percent / 100, FILL_DURATION_MS);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
    // A round cap would draw a dot for an arc of length 0.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <Container $size={size}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <SvgGradient
          id={gradientId}
          colors={percent === 100 ? GRADIENTS.met : GRADIENTS.progress}
          direction="left"
        />
        <Circle {...circle} stroke={colors.track} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      {children}
    </Container>
  );
}

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;
