import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, useTheme, type ColorName } from '@/styles';
import { Box } from '../elements/Box';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from '../elements/Tappable';
import { Text } from './Text';

const LOOKS = {
  filled: { ink: 'onBrand', fill: 'brand', edge: 'brand' },
  outline: { ink: 'brand', edge: 'brand' },
  text: { ink: 'brand' },
  danger: { ink: 'onBrand', fill: 'error', edge: 'error' },
} as const;

interface Look {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  /** For cards and rows. */
  small?: boolean;
  icon?: IconName;
  /** An unread count. */
  badge?: number;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row that wraps with its neighbours. */
  grow?: boolean;
  /** Says more than the label, as in "Accept Mira's request". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'filled', small, icon, loading = false, disabled = false, grow, style } = props;
  const { colors } = useTheme();
  const usual: Look = LOOKS[variant];
  const { ink, fill, edge }: Look = disabled
    ? { ink: 'placeholder', fill: usual.fill && 'field', edge: usual.edge && 'field' }
    : usual;

  return (
    <Tappable
      label={props.accessibilityLabel ?? label}
      onPress={props.onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.target, grow && styles.grow, style]}
    >
      <Box
        style={[
          styles.pill,
          small && styles.small,
          !edge && styles.bare,
          { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' },
        ]}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
        {icon && !loading && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
        <Text
          variant={small ? 'small' : 'body'}
          weight="semibold"
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        <Badge count={props.badge ?? 0} />
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // A phone squeezes a row's only child that both grows and shrinks, where it should wrap. A browser must shrink a long label.
  grow: { flexGrow: 1, flexShrink: Platform.OS === 'web' ? 1 : 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  small: { minHeight: 38, marginVertical: 3, paddingHorizontal: space.md },
  bare: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
