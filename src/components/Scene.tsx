import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../services/ServicesContext';
import { RADII, SPACING } from '../theme/layout';
import { type SceneColors, SCENES } from '../theme/scenes';
import { Column } from './Flex';
import { ScreenContainer } from './ScreenContainer';

const CARD_OVERLAP = 28;

const STARS = [
  { cx: 12, cy: 22 },
  { cx: 118, cy: 4 },
  { cx: 50, cy: 88 },
  { cx: 134, cy: 106 },
  { cx: 62, cy: 8 },
];

export type TimeOfDay = 'day' | 'dusk';

interface SceneScreenProps {
  timeOfDay?: TimeOfDay;
  children: ReactNode;
}

interface SceneProps extends SceneScreenProps {
  /** False when wide content needs the space of the sun or the moon. */
  hasSkyArt?: boolean;
}

function useSceneColors(timeOfDay: TimeOfDay): SceneColors {
  return SCENES[useTheme().isDark ? 'night' : timeOfDay];
}

/** Continues the sky of a scrolling `Scene` behind the status bar and the overscroll area. */
export function SceneScreen({ timeOfDay = 'day', children }: SceneScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [backgroundColor] = useSceneColors(timeOfDay).sky;
  return (
    <ScreenContainer style={{ paddingTop: top }}>
      <View style={[styles.upperSky, { backgroundColor }]} />
      {children}
    </ScreenContainer>
  );
}

/** The landscape at the top of a screen. It takes the free height. */
export function Scene({ timeOfDay = 'day', hasSkyArt = true, children }: SceneProps): ReactElement {
  const { LinearGradient } = useServices();
  const { isDark, colors } = useTheme();
  const scene = useSceneColors(timeOfDay);

  return (
    <Container>
      <LinearGradient colors={scene.sky} style={StyleSheet.absoluteFill} />
      {hasSkyArt && (
        <Svg width={140} height={110} style={styles.skyArt}>
          <Circle cx={98} cy={50} r={isDark ? 16 : 26} fill={scene.light} />
          {isDark ? (
            STARS.map(star => <Circle key={star.cx} {...star} r={1.4} fill={scene.light} />)
          ) : (
            <G fill={colors.white}>
              <Rect x={40} y={62} width={74} height={20} rx={10} />
              <Circle cx={68} cy={63} r={15} />
              <Circle cx={88} cy={66} r={11} />
            </G>
          )}
        </Svg>
      )}
      <View style={styles.hills}>
        <Svg width="100%" height={136} viewBox="0 0 390 136" preserveAspectRatio="none">
          <Path d="M0 44q60-40 140-16t250-26v134h-390z" fill={scene.farHill} />
          <Path d="M0 88q190-46 390-10v58h-390z" fill={scene.nearHill} />
        </Svg>
      </View>
      {children}
    </Container>
  );
}

/** The content below a `Scene`. Its first card overlaps the hills. */
export const SceneFooter = styled(Column).attrs({ $gap: SPACING.cardGap })`
  margin: -${CARD_OVERLAP}px ${SPACING.gutter}px 0;
`;

const Container = styled.View`
  flex-grow: 1;
  justify-content: space-between;
  overflow: hidden;
  padding: 10px ${SPACING.gutter}px ${CARD_OVERLAP + 10}px ${SPACING.gutter + 4}px;
  border-bottom-left-radius: ${RADII.sheet}px;
  border-bottom-right-radius: ${RADII.sheet}px;
`;

const styles = StyleSheet.create({
  upperSky: { position: 'absolute', top: 0, width: '100%', height: '60%' },
  skyArt: { position: 'absolute', top: 58, right: 14 },
  // Insets, because Yoga subtracts the parent's padding from a percentage width.
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
