import { api, type Job } from '@creative-network/contract';
import { useState, type ReactNode } from 'react';
import { FinishHiringSheet } from '@/features/applications';
import { Button, confirm, type MenuAction } from '@/shared/components';
import { openScreen, useLeave } from '@/shared/routes';
import { useApiMutation } from '@/shared/services';
import { confirmDeletion } from '../../services/confirmDeletion';
import { DeadlineSheet } from './DeadlineSheet';

interface PosterActions {
  buttons: ReactNode;
  menu: (MenuAction | false)[];
  sheets: ReactNode;
}

/** What the posting profile can do with its job. */
export function usePosterActions(job: Job): PosterActions {
  const leave = useLeave();
  const [sheet, setSheet] = useState<'deadline' | 'finish' | null>(null);
  const close = useApiMutation(api.closeJob, { refresh: ['applications'], successMessage: 'Job closed' });
  const publish = useApiMutation(api.publishJob, { refresh: ['applications'], successMessage: 'Published' });
  const remove = useApiMutation(api.deleteDraftJob, {
    successMessage: 'Draft deleted',
    onSuccess: leave,
  });
  const params = { id: job.id };
  const { status } = job;
  const canFinish = status === 'open' || (job.applicants?.undecided ?? 0) > 0;
  const edit = (): void => openScreen('JobForm', { jobId: job.id });

  async function closeAfterAsking(): Promise<void> {
    const message = 'Nobody new can apply. You can still answer those who did, and reopen it later.';
    if (await confirm({ title: 'Close this job?', message, confirmLabel: 'Close job' }))
      close.mutate({ params });
  }

  async function deleteAfterAsking(): Promise<void> {
    if (await confirmDeletion('Delete this draft?')) remove.mutate({ params });
  }

  const buttons =
    status === 'draft' ? (
      <>
        <Button variant="outline" label="Edit" onPress={edit} />
        <Button
          grow
          label={job.project ? 'Publish project' : 'Publish'}
          loading={publish.isPending}
          onPress={() => publish.mutate({ params })}
        />
      </>
    ) : (
      <>
        {status === 'open' ? (
          <Button variant="outline" label="Close" loading={close.isPending} onPress={closeAfterAsking} />
        ) : (
          <Button variant="outline" label="Reopen" onPress={() => setSheet('deadline')} />
        )}
        <Button
          grow
          label={`Applicants (${job.applicants?.total ?? 0})`}
          badge={job.applicants?.unseen}
          onPress={() => openScreen('Applicants', { jobId: job.id })}
        />
      </>
    );

  return {
    buttons,
    menu: [
      { label: 'Edit', icon: 'create-outline', onPress: edit },
      status === 'open' &&
        job.deadline !== null && {
          label: 'Extend the deadline',
          icon: 'time-outline',
          onPress: () => setSheet('deadline'),
        },
      {
        label: 'Duplicate',
        icon: 'copy-outline',
        onPress: () => openScreen('JobForm', { copyJobId: job.id }),
      },
      canFinish && { label: 'Finish hiring', icon: 'flag-outline', onPress: () => setSheet('finish') },
      status === 'draft' && {
        label: 'Delete draft',
        icon: 'trash-outline',
        destructive: true,
        onPress: deleteAfterAsking,
      },
    ],
    sheets: (
      <>
        <DeadlineSheet job={job} visible={sheet === 'deadline'} onClose={() => setSheet(null)} />
        <FinishHiringSheet jobId={job.id} visible={sheet === 'finish'} onClose={() => setSheet(null)} />
      </>
    ),
  };
}
