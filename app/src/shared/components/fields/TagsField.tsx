import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../basics/Chip';
import { IconButton } from '../basics/IconButton';
import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';

export interface TagsFieldProps extends FieldProps {
  value: readonly string[];
  onChange: (value: string[]) => void;
  placeholder?: string;
}

function withTags(known: readonly string[], text: string): string[] {
  const tags = [...known];
  for (const tag of text.split(',').map((part) => part.trim())) {
    if (tag && !tags.some((other) => other.toLowerCase() === tag.toLowerCase())) tags.push(tag);
  }
  return tags;
}

const NOTHING_TYPED = { text: '', isLastTag: false };

/**
 * Words of the person's own. A comma, the return key or leaving the field turns what is typed into a chip.
 * It is in the value before that, because a tap on Save does not leave the field on a phone.
 */
export function TagsField({ value, onChange, placeholder, style, ...field }: TagsFieldProps): ReactElement {
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const chips = typed.isLastTag ? value.slice(0, -1) : value;
  const finish = (): void => setTyped(NOTHING_TYPED);

  function type(text: string): void {
    const tags = withTags(chips, text);
    setTyped(text.includes(',') ? NOTHING_TYPED : { text, isLastTag: tags.length > chips.length });
    onChange(tags);
  }

  return (
    <Field label={field.label} hideLabel style={style}>
      <TextField
        {...field}
        value={typed.text}
        placeholder={placeholder}
        onChangeText={type}
        onSubmitEditing={finish}
        onBlur={finish}
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={<IconButton icon="add-circle" label="Add" disabled={!typed.text.trim()} onPress={finish} />}
      />
      <ChipRow>
        {chips.map((tag) => (
          <Chip key={tag} label={tag} onRemove={() => onChange(value.filter((other) => other !== tag))} />
        ))}
      </ChipRow>
    </Field>
  );
}
