import { api, type Media } from '@creative-network/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  get,
  useFormState,
  useWatch,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { useApiQuery } from '@/shared/services';
import { PictureField, type PictureFieldProps } from './PictureField';

type MediaId = string | null | undefined;

interface FormPictureProps<Values extends FieldValues, Output> extends Omit<
  PictureFieldProps,
  'url' | 'onChange' | 'error'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, MediaId>;
  /** The picture that is saved now. It shows while the value is undefined. */
  savedUrl?: string | null;
}

/** A picture whose upload's id is one of a form's values. */
export function FormPicture<Values extends FieldValues, Output>({
  form,
  name,
  savedUrl = null,
  ...field
}: FormPictureProps<Values, Output>): ReactElement {
  const { control } = form;
  const id: MediaId = useWatch({ control, name });
  const error: FieldError | undefined = get(useFormState({ control, name }).errors, name);
  const [uploaded, setUploaded] = useState<Media | null>(null);
  // A draft keeps only the id, since the address of an upload that is not yet in use lasts an hour.
  const restored = useApiQuery(api.getMedia, id && id !== uploaded?.id ? { params: { id } } : null);
  const chosen = [uploaded, restored.data].find((media) => media?.id === id);

  function setId(next: MediaId): void {
    form.setValue(name, next as PathValue<Values, typeof name>, { shouldDirty: true });
  }

  // An upload that was never used is removed after a time, and a draft can outlive it.
  const isGone = restored.error?.code === 'not_found';
  const [hasLapsed, setHasLapsed] = useState(false);
  if (isGone && !hasLapsed) setHasLapsed(true);
  const drop = useEffectEvent(() => setId(savedUrl ? undefined : null));
  useEffect(() => {
    if (isGone) drop();
  }, [isGone]);
  const lapse = `Your earlier ${field.label.toLowerCase()} is no longer available. Add it again.`;

  return (
    <PictureField
      {...field}
      hint={hasLapsed && !id ? lapse : field.hint}
      url={id === undefined ? savedUrl : (chosen?.url ?? null)}
      error={error?.message}
      onChange={(media) => {
        setUploaded(media);
        setId(media?.id ?? null);
      }}
    />
  );
}
