import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that removes the calling screen. A second call does not remove another. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
