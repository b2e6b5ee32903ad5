import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { type SharedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useLeaveScreen } from './useLeaveScreen';

export const SHEET_SPRING = { duration: 350, dampingRatio: 0.9, overshootClamping: true };
const CLOSE_DURATION_MS = 280;
/** The second tap of a double tap must not reach a button that has moved under the finger. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

export interface SheetController {
  /** 0 is below the screen and 1 is fully open. */
  openProgress: SharedValue<number>;
  /** False while the sheet opens or closes. */
  isInteractive: boolean;
  /** Resolves after the sheet's route is removed. */
  closeSheet(): Promise<void>;
}

export function useSheet(): SheetController {
  const leaveScreen = useLeaveScreen();
  const openProgress = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    openProgress.set(withSpring(1, SHEET_SPRING));
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [openProgress]);

  const closeSheet = useCallback(async () => {
    setIsClosing(true);
    Keyboard.dismiss();
    openProgress.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
    await new Promise<void>(resolve => setTimeout(resolve, CLOSE_DURATION_MS));
    leaveScreen();
  }, [leaveScreen, openProgress]);

  return { openProgress, isInteractive: !isOpening && !isClosing, closeSheet };
}
