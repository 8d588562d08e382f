import { useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { Icon } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';

const BURST_MS = 800;
const STEPS = [0, 0.15, 0.3, 0.75, 1];

/** A heart to lay over a picture, and the function that shows it for a moment. With reduced motion it only fades. */
export function useHeartBurst(): [heart: ReactElement | null, show: () => void] {
  const isStill = useReducedMotion();
  const [progress, setProgress] = useState<Animated.Value | null>(null);

  function show(): void {
    const started = new Animated.Value(0);
    setProgress(started);
    Animated.timing(started, {
      toValue: 1,
      duration: BURST_MS,
      easing: (share) => share,
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => setProgress((current) => (current === started ? null : current)));
  }

  if (!progress) return [null, show];
  const opacity = progress.interpolate({ inputRange: STEPS, outputRange: [0, 1, 1, 1, 0] });
  const scale = isStill
    ? 1
    : progress.interpolate({ inputRange: STEPS, outputRange: [0.3, 1.15, 1, 1, 1.2] });
  const heart = (
    <Animated.View style={[StyleSheet.absoluteFill, styles.centred, { opacity }]}>
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name="heart" size={96} color="heart" />
      </Animated.View>
    </Animated.View>
  );
  return [heart, show];
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
