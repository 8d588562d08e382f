import { api } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, QueryView, Row, Screen, showMenu, Text, useDiscardGuard } from '@/shared/components';
import { replaceScreen, type ScreenProps } from '@/shared/routes';
import { newClientId, useApiQuery, useClientId, useFormDraft } from '@/shared/services';
import { draftName, type FormParams } from '../../services/postingDrafts';
import { PostingForm, wordsFor } from './PostingForm';
import {
  blankPosting,
  valuesToAddRole,
  valuesToCopyJob,
  valuesToEditJob,
  valuesToEditProject,
  type PostingValues,
} from './postingValues';
import { usePostingActions, usePostingValues } from './usePostingForm';

interface FormProps {
  params: FormParams;
  initial: PostingValues;
}

/** Something new, kept on the device as it is typed. */
function DraftedForm({ params, initial }: FormProps): ReactElement {
  const form = usePostingValues(initial);
  const draft = useFormDraft(draftName(params), form, 'kind');
  const actions = usePostingActions(form, params, { clientId: draft.clientId, release: draft.clear });

  function startAfresh(): void {
    showMenu('Start afresh', [
      {
        label: 'Keep this draft in My jobs',
        icon: 'archive-outline',
        onPress: () => replaceScreen('JobForm', { ...params, draftId: newClientId() }),
      },
      { label: 'Discard this draft', icon: 'trash-outline', destructive: true, onPress: draft.clear },
    ]);
  }

  const notice = draft.wasRestored && (
    <Row
      icon="time-outline"
      title="Draft restored"
      trailing={<Button small variant="text" label="Start afresh" onPress={startAfresh} />}
    />
  );
  return <PostingForm form={form} params={params} actions={actions} notice={notice} />;
}

/** An edit keeps no draft, which could later overwrite newer changes. It asks before leaving instead. */
function EditForm({ params, initial }: FormProps): ReactElement {
  const form = usePostingValues(initial);
  const [clientId] = useClientId();
  const release = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const actions = usePostingActions(form, params, { clientId, release });
  const notice = (
    <Text variant="small" color="secondary">
      Anyone who has applied is told if the pay or the dates change.
    </Text>
  );
  return <PostingForm form={form} params={params} actions={actions} notice={notice} />;
}

export function JobFormScreen({ route }: ScreenProps<'JobForm'>): ReactElement {
  const params = route.params ?? {};
  const [jobId, projectId] = [params.jobId ?? params.copyJobId, params.editProjectId ?? params.projectId];
  const job = useApiQuery(api.getJob, jobId ? { params: { id: jobId } } : null);
  const project = useApiQuery(api.getProject, projectId ? { params: { id: projectId } } : null);
  // Set once, so that a switch of profile, which reloads the source, does not take the form away.
  const [initial, setInitial] = useState(() => (jobId || projectId ? null : blankPosting()));

  if (initial) {
    const Form = (params.jobId ?? params.editProjectId) ? EditForm : DraftedForm;
    return <Form params={params} initial={initial} />;
  }
  if (job.data && !job.isFetching) setInitial((params.jobId ? valuesToEditJob : valuesToCopyJob)(job.data));
  if (project.data && !project.isFetching)
    setInitial((params.editProjectId ? valuesToEditProject : valuesToAddRole)(project.data));
  return (
    <Screen title={wordsFor(params).title}>
      <QueryView<unknown> query={jobId ? job : project}>{() => null}</QueryView>
    </Screen>
  );
}
