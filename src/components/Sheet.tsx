import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { RADII, SPACING } from '../theme/layout';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { SHEET_SPRING, type SheetController } from './useSheet';

const CLOSE_DISTANCE = 100;
/** In points per second. */
const CLOSE_VELOCITY = 800;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Stays visible above the keyboard while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

export function Sheet({ controller, title, footer, children }: SheetProps): ReactElement {
  const { openProgress, isInteractive, closeSheet } = controller;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  useBackButton(closeSheet);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 16,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(closeSheet);
      } else {
        dragOffset.set(withSpring(0, SHEET_SPRING));
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openProgress.get()) * height }],
  }));

  return (
    <View
      style={[styles.overlay, !isInteractive && styles.blockingTouches]}
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
    >
      <StatusBar barStyle="light-content" />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={closeSheet}
          style={[styles.fill, { minHeight: insets.top + 8 }]}
        />
        <GestureDetector gesture={dragGesture}>
          <Animated.View style={[styles.shrink, slideStyle]}>
            <Panel style={{ paddingBottom: insets.bottom + SPACING.cardGap }}>
              <Handle />
              <Title role="heading" variant="heading" align="center" hasLimitedScale>
                {title}
              </Title>
              <SheetScrollView>{children}</SheetScrollView>
              <Footer>{footer}</Footer>
            </Panel>
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
    </View>
  );
}

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Handle = styled.View`
  width: 40px;
  height: 5px;
  align-self: center;
  margin-top: 10px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Title = styled(Text)`
  flex-shrink: 0;
  margin: 12px ${SPACING.gutter}px;
`;

const Footer = styled.View`
  gap: 4px;
  padding: ${SPACING.cardGap}px ${SPACING.sheetPadding}px 0;
`;

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  blockingTouches: { pointerEvents: 'box-only' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
