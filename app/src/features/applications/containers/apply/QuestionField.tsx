import { HIRING_LIMITS, type JobQuestion } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipRow, Field, FormText } from '@/shared/components';
import type { ApplyValues } from './applyForm';

interface QuestionFieldProps {
  question: JobQuestion;
  control: Control<ApplyValues>;
}

function YesOrNo({ question: { id, text, required }, control }: QuestionFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `answers.${id}` });
  return (
    <Field label={text} optional={!required} error={fieldState.error?.message}>
      <View role="group" aria-label={text}>
        <ChipRow>
          {[true, false].map((answer) => (
            <Chip
              key={String(answer)}
              label={answer ? 'Yes' : 'No'}
              selected={field.value === answer}
              onPress={() => field.onChange(field.value === answer ? '' : answer)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}

export function QuestionField({ question, control }: QuestionFieldProps): ReactElement {
  if (question.kind === 'yes_no') return <YesOrNo question={question} control={control} />;
  const { id, text, required } = question;
  return (
    <FormText
      control={control}
      name={`answers.${id}`}
      label={text}
      optional={!required}
      lines={2}
      max={HIRING_LIMITS.answer}
    />
  );
}
