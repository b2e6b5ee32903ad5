import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Mascot } from '../../components/mascot/Mascot';
import { Medal } from '../../components/Medal';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { getDebtLevel } from '../../domain/mascot';
import type { RootScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { selectBalance } from '../../store/stepStore';
import { useStepStore } from '../../store/StoresContext';
import { GRADIENTS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { Confetti } from './Confetti';
import { Rays } from './Rays';

export function CelebrationScreen({ route }: RootScreenProps<'celebration'>): ReactElement {
  const milestone = route.params;
  const { t } = useTranslation();
  const { LinearGradient, triggerHaptic } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isNarrow } = useLayoutClass();
  const leaveScreen = useLeaveScreen();
  const { parcelCount } = getDebtLevel(useStepStore(selectBalance));
  const medalScale = useSharedValue(0);
  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: medalScale.get() }] }));

  useEffect(() => {
    medalScale.set(withSpring(1, { duration: 800, dampingRatio: 0.45 }));
    triggerHaptic('success');
  }, [medalScale, triggerHaptic]);

  return (
    <Container testID="celebration" accessibilityViewIsModal onAccessibilityEscape={leaveScreen}>
      <StatusBar barStyle="light-content" />
      <LinearGradient colors={GRADIENTS.celebration} style={StyleSheet.absoluteFill} />
      <Rays />
      <Confetti />
      <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.content} bounces={false}>
        <Animated.View style={medalStyle}>
          <Medal milestone={milestone} size={height * 0.19} />
        </Animated.View>
        <Mascot
          stage="celebrating"
          parcelCount={parcelCount}
          width={height * 0.32}
          isAnimated
          hopCount={1}
        />
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'largeTitle'}
          color="white"
          align="center"
        >
          {t('streak.celebrationTitle', { count: milestone.dayCount })}
        </Text>
        <Text variant="subheading" color="white" align="center">
          {t(`streak.celebrationMessage.${milestone.tier}`)}
        </Text>
      </ScrollView>
      <Button
        variant="white"
        label={t('streak.keepGoing')}
        onPress={leaveScreen}
        style={{ margin: SPACING.gutter, marginBottom: bottom + SPACING.gutter }}
      />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  overflow: hidden;
`;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
  },
});
