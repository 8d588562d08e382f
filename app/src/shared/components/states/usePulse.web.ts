import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { '50%': { opacity: 0.5 } },
    animationIterationCount: 'infinite',
  } as ViewStyle,
});

/** In CSS, because in a browser `Animated` renders on every frame, and so slows the very screen that is loading. */
export function usePulse(periodMs: number, isOn: boolean): StyleProp<ViewStyle> {
  return isOn && [styles.pulse, { animationDuration: `${periodMs}ms` } as ViewStyle];
}
