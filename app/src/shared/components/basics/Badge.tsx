import type { ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, useTheme, type ColorName } from '@/styles';
import { Box } from '../elements/Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LARGEST_COUNT = 99;

/** An unread count, which draws nothing at zero. The control that it sits on says the number aloud. */
export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <Box aria-hidden style={[styles.badge, style]}>
      <Text variant="tiny" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </Box>
  );
}

const TONES = {
  neutral: 'secondary',
  brand: 'brand',
  success: 'success',
  warning: 'warning',
  error: 'error',
} as const satisfies Record<string, ColorName>;
export type Tone = keyof typeof TONES;

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'neutral', icon, style }: StatusPillProps): ReactElement {
  const styles = useStyles();
  const color = TONES[tone];
  const borderColor = `${useTheme().colors[color]}55`;
  return (
    <Box style={[styles.pill, { borderColor }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="detail" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: colors.page,
  },
  label: { flexShrink: 1 },
}));
