import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type FieldErrors, type Path, type UseFormReturn } from 'react-hook-form';
import { goBack, openScreen, replaceScreen } from '@/shared/routes';
import { ApiError, refreshTopics, showError, showToast, useActiveProfile } from '@/shared/services';
import type { FormParams } from '../../services/postingDrafts';
import { rememberCurrency } from '../../services/typedPay';
import type { Fault } from './FaultTarget';
import type { PostingValues } from './postingValues';
import { postingForm, rolePath, type Posting } from './readPosting';
import { sendPosting, type Submission } from './sendPosting';

export type PostingFormState = UseFormReturn<PostingValues, unknown, Posting>;

export function usePostingValues(defaultValues: PostingValues): PostingFormState {
  return useForm({ resolver: zodResolver(postingForm), defaultValues, shouldFocusError: false });
}

/** The form's name for a field that the server refused. */
function fieldOf(serverField: string, values: PostingValues): string {
  const path = serverField.split('.');
  if (values.kind === 'job') return rolePath(values, 0, path).join('.');
  return path[0] === 'roles' && path.length > 2
    ? rolePath(values, Number(path[1]), path.slice(2)).join('.')
    : serverField;
}

function faultsIn(errors: unknown, path: string[] = []): (Fault & { message: string })[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string')
    return [{ field: path.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([name, inner]) => faultsIn(inner, [...path, name]));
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
  /** What to bring into view after a refusal. */
  fault: Fault | null;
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
  const { setFocus } = form;
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const [openRole, setOpenRole] = useState<number | null>(0);
  const [fault, setFault] = useState<Fault | null>(null);
  const [previewed, setPreviewed] = useState<Posting | null>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);

  // In an effect, since the field may be inside a role that has to unfold first.
  useEffect(() => {
    if (fault) setFocus(fault.field as Path<PostingValues>);
  }, [fault, setFocus]);

  function goToFault(field: string): void {
    const [list, index] = field.split('.');
    if (list === 'roles' && index) setOpenRole(Number(index));
    setFault({ field });
  }

  function leave(id: string, submission: Submission): void {
    const show = (open: typeof replaceScreen): void =>
      submission.posting.project ? open('Project', { projectId: id }) : open('JobDetail', { jobId: id });
    // Whoever left during a slow save stays where they went.
    if (!navigation.isFocused())
      return showToast(successMessage(submission), { label: 'View', onPress: () => show(openScreen) });
    showToast(successMessage(submission));
    if (params.jobId ?? params.projectId ?? params.editProjectId) goBack();
    else show(replaceScreen);
  }

  const mutation = useMutation({
    mutationFn: sendPosting,
    onSuccess: (id, submission) => {
      const { roles } = submission.posting;
      if (roles[0]) rememberCurrency(roles[0].currency);
      setIsPreviewing(false);
      release();
      void refreshTopics('jobs', 'applications');
      leave(id, submission);
    },
    onError: (error, { status }) => {
      const refused = Object.entries(error instanceof ApiError ? error.fields : {}).map(
        ([serverField, message]) => ({ field: fieldOf(serverField, form.getValues()), message }),
      );
      if (!refused[0]) return showError(error, () => save(status));
      for (const { field, message } of refused) form.setError(field as Path<PostingValues>, { message });
      goToFault(refused[0].field);
      setIsPreviewing(false);
      showError(error);
    },
  });

  function reveal(errors: FieldErrors<PostingValues>): void {
    const [first, ...others] = faultsIn(errors);
    if (!first) return;
    goToFault(first.field);
    showError(others.length > 0 ? `${first.message}, and ${others.length} more to fix` : first.message);
  }

  function save(status: Submission['status']): void {
    void form.handleSubmit(
      (posting) => mutation.mutate({ posting, params, status, clientId, profileId }),
      reveal,
    )();
  }

  return {
    openRole,
    setOpenRole: (index) => {
      setOpenRole(index);
      setFault(null);
    },
    fault,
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
