import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../basics/Chip';
import type { Choice } from '../basics/choice';
import { IconButton } from '../basics/IconButton';
import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';

export interface ChipsFieldProps<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** Any number of a few choices. A value that is not among them shows too, so that it can be taken off. */
export function ChipsField<Value extends string>(props: ChipsFieldProps<Value>): ReactElement {
  const { choices, value, onChange, ...field } = props;
  const others = value.filter((own) => !choices.some((choice) => choice.value === own));
  return (
    <Field {...field}>
      <ChipRow>
        {[...choices, ...others.map((own) => ({ value: own, label: own }))].map((choice) => {
          const isChosen = value.includes(choice.value);
          return (
            <Chip
              key={choice.value}
              label={choice.label}
              selected={isChosen}
              onPress={() =>
                onChange(isChosen ? value.filter((own) => own !== choice.value) : [...value, choice.value])
              }
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

export interface TagsFieldProps extends FieldProps {
  value: readonly string[];
  onChange: (value: string[]) => void;
  placeholder?: string;
}

/** Words of the person's own. A comma, the return key or leaving the field adds what is typed. */
export function TagsField({ value, onChange, placeholder, style, ...field }: TagsFieldProps): ReactElement {
  const [typed, setTyped] = useState('');

  function add(text: string): void {
    const tags = [...value];
    for (const tag of text.split(',').map((part) => part.trim())) {
      if (tag && !tags.some((known) => known.toLowerCase() === tag.toLowerCase())) tags.push(tag);
    }
    setTyped('');
    if (tags.length > value.length) onChange(tags);
  }

  return (
    <Field label={field.label} hideLabel style={style}>
      <TextField
        {...field}
        value={typed}
        placeholder={placeholder}
        onChangeText={(text) => (text.includes(',') ? add(text) : setTyped(text))}
        onSubmitEditing={() => add(typed)}
        onBlur={() => add(typed)}
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={
          <IconButton icon="add-circle" label="Add" disabled={!typed.trim()} onPress={() => add(typed)} />
        }
      />
      <ChipRow>
        {value.map((tag) => (
          <Chip key={tag} label={tag} onRemove={() => onChange(value.filter((other) => other !== tag))} />
        ))}
      </ChipRow>
    </Field>
  );
}
