import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { size, space, useTheme } from '@/styles';
import { Tappable } from '../elements/Tappable';
import { Text } from '../basics/Text';
import { Field, type FieldProps } from './Field';

export interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchField({ value, onChange, disabled, hint, ...field }: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field {...field} hideLabel>
      <Tappable
        role="switch"
        label={field.label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text>{field.label}</Text>
          {hint ? (
            <Text variant="detail" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        <View aria-hidden style={styles.untouchable}>
          {Platform.OS === 'web' ? (
            // The web's own switch is a second control inside this one.
            <View
              style={[
                styles.track,
                value && styles.on,
                { backgroundColor: value ? colors.brand : colors.outline },
              ]}
            >
              <View style={[styles.thumb, { backgroundColor: colors.page }]} />
            </View>
          ) : (
            <Switch
              value={value}
              trackColor={{ true: colors.brand, false: colors.outline }}
              thumbColor={colors.onPicture}
            />
          )}
        </View>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  words: { flex: 1, gap: 2 },
  untouchable: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
