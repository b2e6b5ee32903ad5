import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's Back button calls `onBack` and does nothing else. */
export function useBackButton(onBack: () => unknown): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
