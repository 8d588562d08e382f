import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

/** A style for an `Animated.View` that fades down and up again. */
export function usePulse(periodMs: number, isOn: boolean): Animated.WithAnimatedObject<ViewStyle> {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!isOn) return undefined;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: periodMs / 2, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isOn, opacity, periodMs]);
  return { opacity };
}
