import type { QuestionTally } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, Chip, ChipRow, Field, Sheet, SwitchField } from '@/shared/components';

export interface AnswerFilter {
  unseen: boolean;
  /** The wanted answer, by question id. */
  answers: Record<string, boolean | undefined>;
}

export const NO_ANSWER_FILTER: AnswerFilter = { unseen: false, answers: {} };

interface AnswerFilterSheetProps {
  visible: boolean;
  questions: QuestionTally[];
  value: AnswerFilter;
  onChange: (value: AnswerFilter) => void;
  onClose: () => void;
}

export function AnswerFilterSheet({
  visible,
  questions,
  value,
  onChange,
  onClose,
}: AnswerFilterSheetProps): ReactElement {
  function toggle(questionId: string, answer: boolean): void {
    onChange({
      ...value,
      answers: { ...value.answers, [questionId]: value.answers[questionId] === answer ? undefined : answer },
    });
  }

  return (
    <Sheet
      visible={visible}
      title="Filter applicants"
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label="Clear" onPress={() => onChange(NO_ANSWER_FILTER)} />
          <Button grow label="Done" onPress={onClose} />
        </>
      }
    >
      <SwitchField
        label="Not yet opened"
        value={value.unseen}
        onChange={(unseen) => onChange({ ...value, unseen })}
      />
      {questions.map(({ questionId, question, yes, no }) => (
        <Field key={questionId} label={question}>
          <ChipRow>
            <Chip
              label={`Yes (${yes})`}
              selected={value.answers[questionId] === true}
              onPress={() => toggle(questionId, true)}
            />
            <Chip
              label={`No (${no})`}
              selected={value.answers[questionId] === false}
              onPress={() => toggle(questionId, false)}
            />
          </ChipRow>
        </Field>
      ))}
    </Sheet>
  );
}
