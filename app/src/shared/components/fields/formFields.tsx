import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChipsField, type ChipsFieldProps } from './ChipsField';
import { DateField } from './DateField';
import type { DateFieldProps } from './DateField.types';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TagsField, type TagsFieldProps } from './TagsField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** A list's error can belong to one of its entries. */
function messageIn(error: FieldError | (FieldError | undefined)[] | undefined): string | undefined {
  return Array.isArray(error) ? error.find(Boolean)?.message : (error?.message ?? error?.root?.message);
}

function useBinding<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
  blank: Value,
) {
  const { field, fieldState } = useController(binding);
  const value = (field.value as Value | null | undefined) ?? blank;
  return { field, props: { value, onChange: field.onChange, error: messageIn(fieldState.error) } };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const { field, props } = useBinding({ control, name }, '');
  const { ref, onBlur } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(props.value)}
      error={props.error}
      onChangeText={(text) => {
        props.onChange(text);
        rest.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        rest.onBlur?.(event);
      }}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SelectFieldProps<string>, Values, Output>): ReactElement {
  return <SelectField {...rest} {...useBinding({ control, name }, '').props} />;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<DateFieldProps, Values, Output>): ReactElement {
  return <DateField {...rest} {...useBinding({ control, name }, null).props} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SwitchFieldProps, Values, Output>): ReactElement {
  return <SwitchField {...rest} {...useBinding({ control, name }, false).props} />;
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<ChipsFieldProps<string>, Values, Output>): ReactElement {
  return <ChipsField<string> {...rest} {...useBinding({ control, name }, []).props} />;
}

export function FormTags<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TagsFieldProps, Values, Output>): ReactElement {
  return <TagsField {...rest} {...useBinding({ control, name }, []).props} />;
}
