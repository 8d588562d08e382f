import { JOB_LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FieldPair, FormSelect, FormSwitch, FormText, IconButton } from '@/shared/components';
import { space } from '@/styles';
import type { PostingValues } from './postingValues';

const KINDS = [
  { value: 'text', label: 'In words' },
  { value: 'yes_no', label: 'Yes or no' },
];

export function QuestionFields({ role }: { role: number }): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const name = `roles.${role}.questions` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.question}>
          <FormText
            control={control}
            name={`${name}.${index}.text`}
            label={`Question ${index + 1}`}
            multiline
            max={JOB_LIMITS.question}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove question ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
          <FieldPair>
            <FormSelect
              control={control}
              name={`${name}.${index}.kind`}
              label={`Answer to question ${index + 1}`}
              hideLabel
              choices={KINDS}
            />
            <FormSwitch control={control} name={`${name}.${index}.required`} label="Required" />
          </FieldPair>
        </View>
      ))}
      {fields.length < JOB_LIMITS.questions && (
        <Button
          small
          variant="outline"
          icon="add"
          label="Add question"
          onPress={() => append({ text: '', kind: 'text', required: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
});
