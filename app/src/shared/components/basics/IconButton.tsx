import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size as sizes, useTheme, type ColorName } from '@/styles';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from '../elements/Tappable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** A disc behind the icon: `scrim` over a picture, `brand` for Send. */
  background?: ColorName;
  size?: number;
  /** An unread count. */
  badge?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color = 'brand', background, size = 24, badge = 0, disabled, style } = props;
  const { colors } = useTheme();
  return (
    <Tappable
      label={badge > 0 ? `${label}, ${badge} unread` : label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.disc,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size} color={color} />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 0 },
});
