import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../basics/Chip';
import type { Choice } from '../basics/choice';
import { Field, type FieldProps } from './Field';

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
