import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, typography } from '@/styles';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';

export interface FieldProps {
  label: string;
  /** Only a screen reader gets the label. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its hint or error below. `aside` sits at the right of the label. */
export function Field(props: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactElement {
  const { label, hideLabel, optional, hint, error, aside, style, children } = props;
  return (
    <Box style={[styles.field, style]}>
      {(!hideLabel || aside) && (
        <Box style={styles.head}>
          <Text variant="small" weight="semibold" style={styles.label}>
            {!hideLabel && label}
            {optional && !hideLabel && (
              <Text weight="regular" color="secondary">
                {' (optional)'}
              </Text>
            )}
          </Text>
          {aside}
        </Box>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
});

/** The box that every kind of input sits in. */
export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  value: { flex: 1, paddingHorizontal: 12 },
  endIcon: { marginRight: 12 },
}));
