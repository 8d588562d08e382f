import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/shared/components';
import { useLeave } from '@/shared/routes';
import { useFormDraft, type FormDraft } from '@/shared/services';

/** Keeps a form's changes until they are saved or knowingly discarded, even if the app is killed. */
export function useKeptForm<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  isUploading = false,
): { draft: FormDraft; leaveSaved: () => void } {
  const leave = useLeave();
  const draft = useFormDraft<Values>(`profile/${name}`, form);
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty || isUploading, draft.clear);
  return {
    draft,
    leaveSaved() {
      allowLeaving();
      leave();
      draft.clear();
    },
  };
}
