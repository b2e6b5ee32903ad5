import { type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 100 };

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  'aria-label': string;
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The one pressable primitive: it gives press feedback and guards against double taps. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const isHandlingPress = useRef(false);
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - 0.02 * pressProgress.get() }],
  }));

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) {
      return;
    }
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
