import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScreenBoundary } from './ScreenBoundary';

// On the web a screen that was left stays in the page. This keeps the keyboard out of it, and its layout whole.
// With `contentVisibility`, the browser also leaves its styles alone.
const LEFT = Platform.OS === 'web' && ({ visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle);

export function Scene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && LEFT]}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
