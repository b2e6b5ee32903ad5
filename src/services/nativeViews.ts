import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalTime } from '../domain/localDate';

export interface LinearGradientProps {
  colors: string[];
  /** Fractions of the view's size. The default direction is top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** On Android the picker is a system dialog that opens on mount. Elsewhere it is an inline view. */
export interface TimePickerProps {
  time: LocalTime;
  accessibilityLabel: string;
  /** Called on each change of the inline view, or once when the dialog is confirmed. */
  onChange(time: LocalTime): void;
  /** Called when the dialog is cancelled. */
  onDismiss?(): void;
}
