import { api, type Media, type ProfileChanges } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { PictureField, type PictureFieldProps } from '@/features/media';
import { useApiQuery } from '@/shared/services';
import type { HeaderValues } from '../../../services/headerForm';

interface HeaderPictureProps extends Pick<PictureFieldProps, 'label' | 'shape' | 'onBusyChange'> {
  form: UseFormReturn<HeaderValues, unknown, ProfileChanges>;
  /** The picture that the profile has now. */
  savedUrl: string | null;
}

export function HeaderPicture({ form, savedUrl, ...field }: HeaderPictureProps): ReactElement {
  const name = `${field.shape}MediaId` as const;
  const { control } = form;
  const id = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const [uploaded, setUploaded] = useState<Media | null>(null);
  // A draft keeps only the id, since the address of an upload that is not yet in use lasts an hour.
  const restored = useApiQuery(api.getMedia, id && id !== uploaded?.id ? { params: { id } } : null);
  const chosen = [uploaded, restored.data].find((media) => media?.id === id);

  return (
    <PictureField
      {...field}
      url={id === undefined ? savedUrl : (chosen?.url ?? null)}
      error={errors[name]?.message}
      onChange={(media) => {
        setUploaded(media);
        form.setValue(name, media?.id ?? null, { shouldDirty: true });
      }}
    />
  );
}
