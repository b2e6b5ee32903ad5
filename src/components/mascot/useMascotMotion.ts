import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Each value runs from 0, at rest, to 1. */
interface MascotMotion {
  breath: SharedValue<number>;
  blink: SharedValue<number>;
  hop: SharedValue<number>;
}

export function useMascotMotion(isAnimated: boolean, hopCount: number): MascotMotion {
  const shouldLoop = !useReducedMotion() && isAnimated;
  const breath = useSharedValue(0);
  const blink = useSharedValue(0);
  const hop = useSharedValue(0);

  useEffect(() => {
    if (!shouldLoop) {
      return undefined;
    }
    breath.set(
      withRepeat(withTiming(1, { duration: 1800, easing: Easing.inOut(Easing.sin) }), -1, true),
    );
    const closeEyes = withDelay(3600, withTiming(1, { duration: 80 }));
    blink.set(withRepeat(withSequence(closeEyes, withTiming(0, { duration: 120 })), -1));
    return () => {
      breath.set(0);
      blink.set(0);
    };
  }, [shouldLoop, breath, blink]);

  useEffect(() => {
    if (hopCount > 0) {
      hop.set(
        withSequence(
          withTiming(1, { duration: 200, easing: Easing.out(Easing.quad) }),
          withTiming(0, { duration: 450, easing: Easing.bounce }),
        ),
      );
    }
  }, [hopCount, hop]);

  return { breath, blink, hop };
}
