import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { getTabBarClearance, SPACING } from '../theme/layout';

export const ScreenContainer = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Returns the style that keeps scrolled content clear of the tab bar and the system's bottom bar. */
export function useScrollContentStyle(): ViewStyle {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    backgroundColor: colors.background,
    paddingBottom: isInsideTabs ? getTabBarClearance(bottom) : bottom + SPACING.gutter,
  };
}
