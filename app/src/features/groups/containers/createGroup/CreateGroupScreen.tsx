import { api, ART_TYPE_LABELS, LIMITS, newGroup } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { PictureField } from '@/features/media';
import { Button, choicesOf, FormChips, FormScreen, FormSelect, FormText } from '@/shared/components';
import { replaceScreen } from '@/shared/routes';
import { showToast, useApiMutation, useFormDraft } from '@/shared/services';

const groupForm = newGroup.extend({ coverUrl: z.string().nullable() });
const DISCIPLINES = choicesOf(ART_TYPE_LABELS);
const PRIVACIES = choicesOf({ public: 'Public', private: 'Private' });
const PRIVACY_HINTS = { public: 'Anyone can read and join.', private: 'Only invited members can read.' };

export function CreateGroupScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(groupForm),
    defaultValues: {
      name: '',
      description: '',
      tags: [],
      privacy: 'public',
      coverMediaId: null,
      coverUrl: null,
    },
  });
  const { control } = form;
  const draft = useFormDraft('group', form);
  const [coverUrl, privacy = 'public'] = useWatch({ control, name: ['coverUrl', 'privacy'] });
  const [isUploading, setIsUploading] = useState(false);

  const create = useApiMutation(api.createGroup, {
    form,
    onSuccess: ({ id }) => {
      draft.clear();
      replaceScreen('GroupDetail', { groupId: id });
    },
    onAlreadyCreated: (groupId) =>
      showToast('This group was already created, before your last changes.', {
        label: 'Open',
        onPress: () => {
          draft.clear();
          replaceScreen('GroupDetail', { groupId });
        },
      }),
  });
  const submit = form.handleSubmit((values) =>
    create.mutate({ body: newGroup.parse({ ...values, clientId: draft.clientId }) }),
  );

  return (
    <FormScreen
      title="Create group"
      footer={
        <Button
          grow
          label="Create group"
          loading={create.isPending}
          disabled={isUploading}
          onPress={submit}
        />
      }
    >
      <FormText control={control} name="name" label="Name" max={LIMITS.name} />
      <FormText
        control={control}
        name="description"
        label="Description"
        optional
        lines={3}
        max={LIMITS.bio}
      />
      <FormChips control={control} name="tags" label="Disciplines" optional choices={DISCIPLINES} />
      <FormSelect
        control={control}
        name="privacy"
        label="Privacy"
        hint={`${PRIVACY_HINTS[privacy]} This cannot be changed later.`}
        choices={PRIVACIES}
      />
      <PictureField
        label="Cover"
        optional
        shape="cover"
        url={coverUrl}
        error={form.formState.errors.coverMediaId?.message}
        onBusyChange={setIsUploading}
        onChange={(cover) => {
          form.setValue('coverMediaId', cover?.id ?? null);
          form.setValue('coverUrl', cover?.url ?? null);
        }}
      />
    </FormScreen>
  );
}
