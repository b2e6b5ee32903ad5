import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScrollContentStyle } from './ScreenContainer';

interface FormScrollViewProps {
  /** The height below the caret that stays visible above the keyboard. */
  bottomOffset: number;
  children: ReactNode;
}

export function FormScrollView({ bottomOffset, children }: FormScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScrollContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
