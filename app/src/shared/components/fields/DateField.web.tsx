import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { typography, useTheme } from '@/styles';
import type { DateFieldProps } from './DateField.types';
import { Field, useInputStyles } from './Field';

export function DateField({
  value,
  onChange,
  min,
  max = '9999-12-31',
  ...field
}: DateFieldProps): ReactElement {
  const look = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[look.box, isFocused && look.focused, field.error ? look.invalid : null]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            flex: 1,
            alignSelf: 'stretch',
            minWidth: 0,
            padding: '0 12px',
            border: 'none',
            outline: 'none',
            background: 'none',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
            color: value ? colors.text : colors.placeholder,
          }}
        />
      </View>
    </Field>
  );
}
