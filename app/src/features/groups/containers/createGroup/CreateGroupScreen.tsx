import { api, ART_TYPE_LABELS, LIMITS, newGroup } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormPicture } from '@/features/media';
import {
  choicesOf,
  DraftNotice,
  FormChips,
  FormScreen,
  FormSelect,
  FormText,
  SubmitButton,
} from '@/shared/components';
import { openScreen, replaceScreen, type ScreenProps } from '@/shared/routes';
import { showToast, useApiMutation, useFormDraft } from '@/shared/services';

const DISCIPLINES = choicesOf(ART_TYPE_LABELS);
const PRIVACIES = choicesOf({ public: 'Public', private: 'Private' });
const PRIVACY_HINTS = { public: 'Anyone can read and join.', private: 'Only invited members can read.' };

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(newGroup),
    defaultValues: {
      name: '',
      description: '',
      tags: [],
      privacy: 'public',
      coverMediaId: null,
    },
  });
  const { control } = form;
  const draft = useFormDraft('group', form);
  const privacy = useWatch({ control, name: 'privacy' }) ?? 'public';
  const [isUploading, setIsUploading] = useState(false);

  function open(groupId: string): void {
    (navigation.isFocused() ? replaceScreen : openScreen)('GroupDetail', { groupId });
  }

  const create = useApiMutation(api.createGroup, {
    form,
    onSuccess: ({ id }) => {
      draft.clear();
      // Whoever left during a slow save stays where they went.
      if (navigation.isFocused()) open(id);
      else showToast('Group created', { label: 'Open', onPress: () => open(id) });
    },
    onAlreadyCreated: (groupId) =>
      showToast('This group was already created, before your last changes.', {
        label: 'Open',
        onPress: () => {
          draft.clear();
          open(groupId);
        },
      }),
  });
  const submit = form.handleSubmit((values) =>
    create.mutate({ body: { ...values, clientId: draft.clientId } }),
  );

  return (
    <FormScreen
      title="Create group"
      footer={
        <SubmitButton
          label="Create group"
          loading={create.isPending}
          obstacle={isUploading ? 'Uploading…' : undefined}
          onPress={submit}
        />
      }
    >
      <DraftNotice draft={draft} />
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
      <FormPicture
        form={form}
        name="coverMediaId"
        label="Cover"
        optional
        shape="cover"
        onBusyChange={setIsUploading}
      />
    </FormScreen>
  );
}
