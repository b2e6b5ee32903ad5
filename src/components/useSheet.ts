import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { type SharedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useLeaveScreen } from './useLeaveScreen';

export const SHEET_SPRING = { duration: 350, dampingRatio: 0.9, overshootClamping: true };
const CLOSE_DURATION_MS = 180;

export interface SheetController {
  /** 0 is below the screen and 1 is fully open. */
  openProgress: SharedValue<number>;
  /** Resolves after the sheet's route is removed. */
  closeSheet(): Promise<void>;
}

export function useSheet(): SheetController {
  const leaveScreen = useLeaveScreen();
  const openProgress = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withSpring(1, SHEET_SPRING));
  }, [openProgress]);

  const closeSheet = useCallback(async () => {
    Keyboard.dismiss();
    openProgress.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
    await new Promise<void>(resolve => setTimeout(resolve, CLOSE_DURATION_MS));
    leaveScreen();
  }, [leaveScreen, openProgress]);

  return { openProgress, closeSheet };
}
