import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { Routes } from '../../routes';

export function useDiscardConfirmation(hasUnsentText: boolean): void {
  const navigation = useNavigation();
  const blockedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(hasUnsentText, ({ data: { action } }) => {
    // Only the confirmation sheet pops this screen while another route has the focus.
    const isConfirmed = action.type === 'POP' && !navigation.isFocused();
    if (isConfirmed) {
      // A reminder tap has its own destination, which removes the sheet too.
      navigation.dispatch(
        blockedAction.current?.type === 'POP_TO' ? blockedAction.current : action,
      );
    } else {
      blockedAction.current = action;
      Keyboard.dismiss();
      navigation.navigate(Routes.discardFeedback);
    }
  });
}
