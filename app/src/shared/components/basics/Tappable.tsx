import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '../../device/pressOnSpace';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** What a screen reader says. Left out, it reads the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. Put one beside another, never inside it. */
export function Tappable({ label, role = 'button', style, onPress, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      {...(onPress && role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
