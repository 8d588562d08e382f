import { api, HIRING_LIMITS, type Job } from '@creative-network/contract';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useFormUploads, type Uploads } from '@/features/media';
import {
  refreshTopics,
  showError,
  showToast,
  updateCached,
  useActiveProfile,
  useApiMutation,
  useApiQuery,
  useFormDraft,
} from '@/shared/services';
import { blankApplication, check, fromWithdrawn, readApplication, type ApplyValues } from './applyForm';

interface Applying {
  control: Control<ApplyValues>;
  samples: Uploads;
  document: Uploads;
  submit: () => Promise<void>;
  isSending: boolean;
}

export function useApply(job: Job, onDone: () => void): Applying {
  const form = useForm<ApplyValues>({
    defaultValues: blankApplication(job),
    resolver: (values) => check(job, values),
  });
  const draft = useFormDraft(`apply/${job.id}`, form);
  const samples = useFormUploads(form, 'samples', { max: HIRING_LIMITS.samples });
  const document = useFormUploads(form, 'document', { max: 1, kinds: ['document'] });

  const profileId = useActiveProfile().id;
  const earlier = job.myApplication?.applicantId === profileId ? job.myApplication : null;
  const withdrawn = useApiQuery(
    api.getApplication,
    earlier?.status === 'withdrawn' ? { params: { id: earlier.id } } : null,
  ).data;
  const startFromWithdrawn = useEffectEvent(() => {
    const isUntouched = JSON.stringify(form.getValues()) === JSON.stringify(blankApplication(job));
    if (withdrawn && isUntouched) form.reset(fromWithdrawn(job, withdrawn), { keepDefaultValues: true });
  });
  useEffect(() => startFromWithdrawn(), [withdrawn?.id]);

  const application = useApiMutation(api.applyToJob, {
    form,
    refresh: ['jobs'],
    onSuccess: ({ id, jobId, status, applicantId }) => {
      // The button behind the sheet must read "Applied" by the time that it shows.
      updateCached(api.getJob, (known) =>
        known.id === jobId ? { ...known, myApplication: { id, status, applicantId } } : known,
      );
      draft.clear();
      showToast('Application sent');
      onDone();
    },
    onAlreadyCreated: () => {
      const values = form.getValues();
      draft.clear();
      form.reset(values, { keepDefaultValues: true });
      showToast(
        'Your first try did arrive, without your later changes. They are kept in case you withdraw and apply again.',
      );
      onDone();
    },
    onError: (error) => {
      const isFinal = error.code === 'job_closed' || error.code === 'already_applied';
      if (!isFinal && !error.fields.answers) return false;
      void refreshTopics('jobs');
      showError(error);
      if (isFinal) onDone();
      return true;
    },
  });

  function send(values: ApplyValues): void {
    application.mutate({
      params: { id: job.id },
      body: {
        ...readApplication(job, values).written,
        clientId: draft.clientId,
        sampleMediaIds: samples.mediaIds,
        documentMediaId: document.mediaIds[0],
      },
    });
  }

  return {
    control: form.control,
    samples,
    document,
    submit: form.handleSubmit(send, () =>
      showError(readApplication(job, form.getValues()).problems[0]?.summary),
    ),
    isSending: application.isPending,
  };
}
