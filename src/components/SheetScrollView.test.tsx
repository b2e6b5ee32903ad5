import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SheetScrollView } from './SheetScrollView';

test('scrolls the focused field and its error line into a viewport that the keyboard has shrunk', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 150, 280, 56),
  });
  render(<SheetScrollView />, { wrapper: GestureHandlerRootView });
  await act(() => jest.runAllTimersAsync());

  fireEvent(screen.getByTestId('sheet-scroll'), 'layout', {
    nativeEvent: { layout: { height: 140 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 102, animated: false });
});
