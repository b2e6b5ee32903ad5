import { Platform } from 'react-native';

export const SPACING = { gutter: 16, cardGap: 12, cardPadding: 16, sheetPadding: 20 };
export const RADII = { icon: 12, control: 16, card: 20, sheet: 28, pill: 999 };
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;

/** Android's inset can hold navigation buttons. Elsewhere its top 10 points are empty. */
export function getTabBarOffset(bottomInset: number): number {
  return Platform.OS === 'android' ? bottomInset + 12 : Math.max(bottomInset - 10, 12);
}

/** Returns the bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getTabBarOffset(bottomInset) + TAB_BAR_HEIGHT + SPACING.gutter;
}
