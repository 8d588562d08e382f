import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/styles';
import { Box } from '../elements/Box';
import { Tappable } from '../elements/Tappable';

interface CardProps {
  children: ReactNode;
  /** A brand bar down the left edge. */
  bar?: boolean;
  onPress?: () => void;
  label?: string;
  /** Controls at the top right and along the foot. They lie outside the part that `onPress` covers. */
  corner?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, bar, onPress, label, corner, footer, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.card, bar && styles.barred, style]}>
      {bar && <Box style={styles.bar} />}
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={styles.body}>
          {children}
        </Tappable>
      ) : (
        <Box style={styles.body}>{children}</Box>
      )}
      {corner ? <Box style={styles.corner}>{corner}</Box> : null}
      {footer ? <Box style={styles.footer}>{footer}</Box> : null}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  barred: { paddingLeft: space.xs },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs, backgroundColor: colors.brand },
  body: { gap: space.sm, padding: space.md, borderRadius: radius.card, outlineOffset: -2 },
  corner: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'row' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: -space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
}));
