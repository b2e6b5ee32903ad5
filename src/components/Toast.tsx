import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_DURATION_MS = 3200;

export interface ToastProps {
  message: string;
  icon: LucideIcon;
  tone: Tone;
  onExpire(): void;
}

export function Toast({ message, icon, tone, onExpire }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const offset = useSharedValue(-160);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useAnnouncement(message);

  useEffect(() => {
    offset.set(withSpring(0, { duration: 400, dampingRatio: 0.7 }));
    const timer = setTimeout(onExpire, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offset, onExpire]);

  return (
    <Animated.View style={[styles.position, { top: top + 8 }, slideStyle]}>
      <Body accessible role="alert" $gap={12} style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="bodyBold">{message}</Text>
      </Body>
    </Animated.View>
  );
}

const Body = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 12px;
`;

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'none',
  },
});
