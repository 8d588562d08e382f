import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/styles';
import { Tappable } from '../basics/Tappable';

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
    <View style={[styles.card, bar && styles.barred, style]}>
      {bar && <View style={styles.bar} />}
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={styles.body}>
          {children}
        </Tappable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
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
