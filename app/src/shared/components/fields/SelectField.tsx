import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles';
import type { Choice } from '../basics/choice';
import { Icon } from '../basics/Icon';
import { Tappable } from '../elements/Tappable';
import { Text } from '../basics/Text';
import { Field, useInputStyles, type FieldProps } from './Field';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown until something is chosen. To let people go back to nothing, offer that as a choice. */
  placeholder?: string;
}

const NOTHING = '\u2014';

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { choices, value, onChange, placeholder = 'Choose', ...field } = props;
  const look = useInputStyles();
  const { colors } = useTheme();
  const [isActive, setIsActive] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const isWheel = Platform.OS === 'ios';
  const box = [look.box, isActive && look.focused, field.error ? look.invalid : null];

  const face = (
    <>
      <Text aria-hidden color={chosen ? 'text' : 'placeholder'} numberOfLines={1} style={look.value}>
        {chosen?.label ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="secondary" style={look.endIcon} />
    </>
  );
  const picker = (
    <Picker<string>
      aria-label={field.label}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={chosen?.value ?? NOTHING}
      onValueChange={(picked) => picked !== NOTHING && onChange(picked as Value)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.unseen}
    >
      {[...(chosen ? [] : [{ value: NOTHING, label: placeholder }]), ...choices].map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
      ))}
    </Picker>
  );

  // On iOS the picker is a wheel, which opens under the box. Elsewhere it lies unseen over the box and takes the tap.
  return (
    <Field {...field}>
      {isWheel ? (
        <>
          <Tappable
            label={field.label}
            aria-valuetext={chosen?.label ?? placeholder}
            aria-expanded={isActive}
            onPress={() => {
              Keyboard.dismiss();
              setIsActive(!isActive);
            }}
            style={box}
          >
            {face}
          </Tappable>
          {isActive && picker}
        </>
      ) : (
        <View style={box}>
          {face}
          <View style={StyleSheet.absoluteFill}>{picker}</View>
        </View>
      )}
    </Field>
  );
}

// Android's screen reader skips a view with no opacity at all.
const styles = StyleSheet.create({
  unseen: { width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
});
