import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles';
import { formatDate, toDate, toDay } from '../../services';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Tappable } from '../elements/Tappable';
import { Text } from '../basics/Text';
import type { DateFieldProps } from './DateField.types';
import { Field, useInputStyles } from './Field';

function nearestAllowed(day: string, min = day, max?: string): string {
  if (day < min) return min;
  return max && day > max ? max : day;
}

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const look = useInputStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? formatDate(value) : 'Choose a date';
  const day = nearestAllowed(value || toDay(), min, max);
  const isCalendar = Platform.OS === 'ios';

  function toggle(): void {
    Keyboard.dismiss();
    // The iOS calendar says nothing when the day that it opens on is tapped.
    if (isCalendar && !isOpen && day !== value) onChange(day);
    setIsOpen(!isOpen);
  }

  function clear(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <Field {...field}>
      <View style={[look.box, isOpen && look.focused, field.error ? look.invalid : null]}>
        <Tappable
          label={field.label}
          aria-valuetext={shown}
          aria-expanded={isOpen}
          onPress={toggle}
          style={styles.face}
        >
          <Text color={value ? 'text' : 'placeholder'} style={look.value}>
            {shown}
          </Text>
          <Icon name="calendar-outline" size={20} color="secondary" style={look.endIcon} />
        </Tappable>
        {value && field.optional ? (
          <IconButton icon="close-circle" label={`Clear ${field.label}`} color="secondary" onPress={clear} />
        ) : null}
      </View>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={isCalendar ? 'inline' : 'default'}
          value={toDate(day)}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          accentColor={colors.brand}
          onValueChange={(_event, picked) => {
            setIsOpen(isCalendar);
            onChange(toDay(picked));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
});
