import { countCharacters } from '@creative-network/contract';
import { useDeferredValue, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography, useTheme } from '@/styles';
import { formatWhole } from '../../services';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';
import { Field, useInputStyles, type FieldProps } from './Field';

/** The counter appears once this much of the limit is used. */
const COUNTER_FROM = 0.8;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** The limit in characters. Text past it is counted in red, never cut off. */
  max?: number;
  /** More than one makes it multiline, and at least this tall. It grows with its text. */
  lines?: number;
  prefix?: string;
  /** Inside the box, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Counter({ value, max }: { value: string; max: number }): ReactElement {
  // The count follows the key, since drawing both in one frame takes two layouts.
  const count = countCharacters(useDeferredValue(value).trim());
  return (
    <Text variant="detail" color={count > max ? 'error' : 'secondary'}>
      {`${formatWhole(count)}/${formatWhole(max)}`}
    </Text>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    hideLabel,
    optional,
    hint,
    error,
    style,
    max,
    lines = 1,
    prefix,
    trailing,
    ...input
  } = props;
  const look = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lines > 1 || input.multiline === true;
  // iOS lifts a field clear of the keyboard only if the field does not scroll by itself.
  const growsWithForm = Platform.OS === 'ios' && lines > 1;
  const isCounted =
    max !== undefined && ((isMultiline && !hideLabel) || input.value.length >= max * COUNTER_FROM);

  return (
    <Field
      {...{ label, hideLabel, optional, hint, error, style }}
      aside={isCounted && <Counter value={input.value} max={max} />}
    >
      <Box style={[look.box, isFocused && look.focused, error ? look.invalid : null]}>
        {prefix ? (
          <Text color="secondary" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={isMultiline}
          scrollEnabled={!growsWithForm}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            look.input,
            prefix ? styles.afterPrefix : null,
            isMultiline && [styles.multiline, { minHeight: (lines + 1) * typography.body.lineHeight }],
            isMultiline && !growsWithForm && styles.capped,
          ]}
        />
        {trailing}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: 12 },
  afterPrefix: { paddingLeft: 3 },
  capped: { maxHeight: 240 },
  multiline: {
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
    // A phone's input grows by itself.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
});
