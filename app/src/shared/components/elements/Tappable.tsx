import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { TappableProps } from './types';

const MENU_ACTIONS = [{ name: 'longpress', label: 'More options' }];

/** The base of everything that can be pressed. Put one beside another, never inside it. */
export function Tappable({
  label,
  role = 'button',
  style,
  onPress,
  onMenu,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      {...(onMenu && {
        onLongPress: () => onMenu(),
        accessibilityActions: MENU_ACTIONS,
        onAccessibilityAction: () => onMenu(),
      })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
