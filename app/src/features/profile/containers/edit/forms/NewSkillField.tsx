import { api, LIMITS, skillInput } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormText } from '@/shared/components';
import { newClientId, useApiMutation, useFormDraft } from '@/shared/services';
import { showSaved } from '../../../services/sectionEdits';

/** Stays open with the keyboard up, so that several skills go in one after another. */
export function NewSkillField(): ReactElement {
  const form = useForm({ resolver: zodResolver(skillInput), defaultValues: { name: '' } });
  const draft = useFormDraft('profile/skills/new', form);
  const add = useApiMutation(api.addSkill, {
    form,
    onSuccess(skill) {
      showSaved('skills', skill);
      // A quick typist is already on the next one.
      if (skillInput.safeParse(form.getValues()).data?.name === skill.name) draft.clear();
    },
  });
  const submit = form.handleSubmit(({ name }) => add.mutate({ body: { name, clientId: newClientId() } }));

  return (
    <FormText
      control={form.control}
      name="name"
      label="New skill"
      placeholder="Colour grading"
      max={LIMITS.skill}
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => void submit()}
      trailing={<Button small variant="text" label="Add" loading={add.isPending} onPress={submit} />}
    />
  );
}
