import { useWindowDimensions } from 'react-native';

interface LayoutClass {
  /** True on phones narrower than 360 points. */
  isNarrow: boolean;
  /** True when the system font scale leaves no room for text beside a graphic. */
  hasLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < 360, hasLargeText: fontScale > 1.3 };
}
