import type { ReactElement, ReactNode } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { avatarSize, makeStyles, radius, space } from '@/styles';
import { useReducedMotion } from '../../device';
import { Box } from '../elements/Box';
import { usePulse } from './usePulse';

const PULSE_MS = 1_600;
const ROWS = 5;

/** A grey shape that stands for something still loading. */
export function Bone(
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'flex' | 'aspectRatio'>,
): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.bone, shape]} />;
}

/** Pulses its bones. With none given, it draws rows with an avatar and two lines. */
export function Skeleton({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const pulse = usePulse(PULSE_MS, !useReducedMotion());

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.group, pulse]}>
      {children ??
        Array.from({ length: ROWS }, (_, index) => (
          <Box key={index} style={styles.row}>
            <Bone width={avatarSize.row} height={avatarSize.row} borderRadius={radius.pill} />
            <Box style={styles.lines}>
              <Bone width="55%" height={14} />
              <Bone width="85%" height={12} />
            </Box>
          </Box>
        ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: space.sm, paddingHorizontal: space.sm },
  bone: { borderRadius: radius.small, backgroundColor: colors.field },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  lines: { flex: 1, gap: space.sm },
}));
