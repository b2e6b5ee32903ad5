import { type ComponentRef, type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../theme/layout';

/** The height below a field that its error message needs. */
const ERROR_CLEARANCE = 36;

/** The keyboard shrinks a sheet on a small phone, so this view then scrolls to the focused field. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!isKeyboardVisible || contentRef.current === null) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const hiddenHeight = top + height + ERROR_CLEARANCE - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, hiddenHeight), animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sheet-scroll"
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.sheetPadding, paddingBottom: 4 },
});
