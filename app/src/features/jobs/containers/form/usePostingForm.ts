import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type FieldErrors, type Path, type UseFormReturn } from 'react-hook-form';
import { goBack, replaceScreen } from '@/shared/routes';
import { ApiError, refreshTopics, showError, showToast, useActiveProfile } from '@/shared/services';
import type { FormParams } from '../../services/postingDrafts';
import { rememberCurrency } from '../../services/typedPay';
import type { PostingValues } from './postingValues';
import { postingForm, rolePath, type Posting } from './readPosting';
import { sendPosting, type Submission } from './sendPosting';

export type PostingFormState = UseFormReturn<PostingValues, unknown, Posting>;

export function usePostingValues(defaultValues: PostingValues): PostingFormState {
  return useForm({ resolver: zodResolver(postingForm), defaultValues });
}

/** The form's name for a field that the server refused. */
function fieldOf(serverField: string, values: PostingValues): string {
  const path = serverField.split('.');
  if (values.kind === 'job') return rolePath(values, 0, path).join('.');
  return path[0] === 'roles' && path.length > 2
    ? rolePath(values, Number(path[1]), path.slice(2)).join('.')
    : serverField;
}

function messagesIn(errors: unknown): string[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.values(errors).flatMap(messagesIn);
}

function successMessage({ params, posting, status }: Submission): string {
  if (params.jobId ?? params.editProjectId) return 'Changes saved';
  if (params.projectId) return 'Role added';
  if (status === 'draft') return 'Draft saved to your account';
  return posting.project ? 'Project published' : 'Job published';
}

export interface PostingActions {
  /** The role whose fields are unfolded. */
  openRole: number | null;
  setOpenRole: (index: number | null) => void;
  /** Kept after the preview closes, while it slides away. */
  previewed: Posting | null;
  isPreviewing: boolean;
  preview: () => void;
  closePreview: () => void;
  save: (status: Submission['status']) => void;
  saving: Submission['status'] | null;
}

interface Keeper {
  clientId: string;
  /** Lets go of what was typed, once the server has it. */
  release: () => void;
}

export function usePostingActions(
  form: PostingFormState,
  params: FormParams,
  { clientId, release }: Keeper,
): PostingActions {
  const profileId = useActiveProfile().id;
  const [openRole, setOpenRole] = useState<number | null>(0);
  const [previewed, setPreviewed] = useState<Posting | null>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);

  const mutation = useMutation({
    mutationFn: sendPosting,
    onSuccess: (id, submission) => {
      const { project, roles } = submission.posting;
      if (roles[0]) rememberCurrency(roles[0].currency);
      setIsPreviewing(false);
      release();
      void refreshTopics('jobs', 'applications');
      showToast(successMessage(submission));
      if (params.jobId ?? params.projectId ?? params.editProjectId) goBack();
      else if (project) replaceScreen('Project', { projectId: id });
      else replaceScreen('JobDetail', { jobId: id });
    },
    onError: (error, { status }) => {
      const refused = Object.entries(error instanceof ApiError ? error.fields : {});
      if (refused.length === 0) return showError(error, () => save(status));
      for (const [serverField, message] of refused) {
        const field = fieldOf(serverField, form.getValues());
        form.setError(field as Path<PostingValues>, { message });
        if (field.startsWith('roles.')) setOpenRole(Number(field.split('.')[1]));
      }
      setIsPreviewing(false);
      showError(error);
    },
  });

  /** The fault may be folded away or off screen, so it is also said aloud. */
  function reveal(errors: FieldErrors<PostingValues>): void {
    const faulty = Array.isArray(errors.roles) ? errors.roles.findIndex(Boolean) : -1;
    if (faulty >= 0) setOpenRole(faulty);
    const [first, ...others] = messagesIn(errors);
    showError(others.length > 0 ? `${first}, and ${others.length} more to fix` : first);
  }

  function save(status: Submission['status']): void {
    void form.handleSubmit(
      (posting) => mutation.mutate({ posting, params, status, clientId, profileId }),
      reveal,
    )();
  }

  return {
    openRole,
    setOpenRole,
    previewed,
    isPreviewing,
    preview: form.handleSubmit((posting) => {
      setPreviewed(posting);
      setIsPreviewing(true);
    }, reveal),
    closePreview: () => setIsPreviewing(false),
    save,
    saving: mutation.isPending ? mutation.variables.status : null,
  };
}
