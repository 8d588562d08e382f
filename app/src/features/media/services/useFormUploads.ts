import { useEffect, useEffectEvent } from 'react';
import type { FieldPathByValue, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';
import { areSame, type SavedUpload } from './uploadQueue';
import { useUploads, type UploadOptions, type Uploads } from './useUploads';

/** Attachments that are one of a form's values, so that a draft keeps them and a reset takes them along. */
export function useFormUploads<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'subscribe'>,
  name: FieldPathByValue<Values, SavedUpload[]>,
  options: Pick<UploadOptions, 'max' | 'kinds'>,
): Uploads {
  const inForm = (): SavedUpload[] => form.getValues(name);
  const uploads = useUploads({
    ...options,
    initial: inForm(),
    onChange(saved) {
      if (!areSame(saved, inForm()))
        form.setValue(name, saved as PathValue<Values, typeof name>, { shouldDirty: true });
    },
  });

  const follow = useEffectEvent(() => uploads.reset(inForm()));
  const { subscribe } = form;
  useEffect(() => {
    follow();
    return subscribe({ formState: { values: true }, callback: () => follow() });
  }, [subscribe]);

  return uploads;
}
