import { api, newProfile, type Media, type ProfileKind } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import {
  call,
  setProfiles,
  showError,
  showToast,
  switchProfile,
  useApiMutation,
  useFormDraft,
} from '@/shared/services';
import { suggestHandle } from './suggestHandle';

const schema = newProfile
  .pick({
    displayName: true,
    handle: true,
    headline: true,
    location: true,
    disciplines: true,
    avatarMediaId: true,
  })
  .extend({ avatarUrl: z.string().nullable() });

type Typed = z.input<typeof schema>;

const BLANK: Typed = {
  displayName: '',
  handle: '',
  headline: '',
  location: '',
  disciplines: [],
  avatarMediaId: null,
  avatarUrl: null,
};

export interface NewProfileForm {
  kind: ProfileKind;
  control: Control<Typed, unknown, z.output<typeof schema>>;
  avatarUrl: string | null;
  setAvatar: (picture: Media | null) => void;
  setIsUploading: (isUploading: boolean) => void;
  /** Fills in the handle from the name, until the person types their own. */
  followName: (name: string) => void;
  submit: () => Promise<void>;
  isBusy: boolean;
}

/** Creates a profile and makes it the active one. */
export function useNewProfileForm(kind: ProfileKind, onCreated?: () => void): NewProfileForm {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: BLANK });
  const draft = useFormDraft(`new-${kind}-profile`, form);
  const [isUploading, setIsUploading] = useState(false);
  const [displayName, avatarUrl] = useWatch({ control: form.control, name: ['displayName', 'avatarUrl'] });

  function actAs(profileId: string): Promise<void> {
    return call(api.getMe).then(
      ({ profiles }) => {
        draft.clear();
        setProfiles(profiles);
        switchProfile(profileId);
        onCreated?.();
      },
      (error: unknown) => showError(error, () => void actAs(profileId)),
    );
  }

  const create = useApiMutation(api.createProfile, {
    form,
    refresh: ['account', 'notifications'],
    onSuccess: (profile) => actAs(profile.id),
    onAlreadyCreated: (profileId) => {
      showToast('Your first try had already gone through. Change it in Edit profile.');
      return actAs(profileId);
    },
  });

  return {
    kind,
    control: form.control,
    avatarUrl,
    setAvatar: (picture) => {
      form.setValue('avatarMediaId', picture?.id ?? null);
      form.setValue('avatarUrl', picture?.url ?? null);
    },
    setIsUploading,
    followName: (name) => {
      if (form.getValues('handle') !== suggestHandle(displayName)) return;
      form.setValue('handle', suggestHandle(name), { shouldValidate: form.getFieldState('handle').invalid });
    },
    submit: form.handleSubmit(({ avatarUrl: _preview, ...fields }) =>
      create.mutate({ body: { ...fields, kind, clientId: draft.clientId } }),
    ),
    isBusy: create.isPending || isUploading,
  };
}
