import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space } from '@/styles';
import { Box } from '../elements/Box';
import { Icon, type IconName } from './Icon';
import { Tappable } from '../elements/Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Given at all, the chip is a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  /** Adds a cross, and the whole chip removes itself. */
  onRemove?: () => void;
}

/** With no handler it is a plain tag. */
export function Chip({ label, icon, selected, onPress, onRemove }: ChipProps): ReactElement {
  const styles = useStyles();
  const isTag = !onPress && !onRemove;
  const isFilled = selected ?? onRemove !== undefined;
  const color = isFilled ? 'onBrand' : 'brand';
  const pill = (
    <Box style={[styles.pill, isTag && styles.tag, isFilled && styles.filled]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="close" size={16} color={color} />}
    </Box>
  );
  if (isTag) return pill;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={onRemove ? `Remove ${label}` : label}
      onPress={onRemove ?? onPress}
      style={styles.target}
    >
      {pill}
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, scroll, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!scroll) return <Box style={[styles.wrapping, style]}>{children}</Box>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, style]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    marginVertical: 4,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.brand,
  },
  tag: {
    minHeight: 28,
    marginVertical: 3,
    paddingHorizontal: 12,
    borderWidth: 0,
    backgroundColor: colors.brandSoft,
  },
  filled: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { alignItems: 'center', gap: 8, paddingHorizontal: space.sm },
}));
