import { api, type Job } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormDate, Sheet } from '@/shared/components';
import { deviceTimeZone, toDay, useApiMutation } from '@/shared/services';

const TWO_WEEKS = 14 * 86_400_000;

/** Two weeks more for an open job; for a closed one, its own deadline if that is still ahead. */
function suggestedDeadline({ status, deadline, closesAt }: Job): string | null {
  const end = Date.parse(closesAt ?? '');
  if (!deadline || (status === 'closed' && end > Date.now())) return deadline;
  return toDay(new Date(Math.max(end - 1, Date.now()) + TWO_WEEKS));
}

interface DeadlineSheetProps {
  job: Job;
  visible: boolean;
  onClose: () => void;
}

/** Extends an open job, or reopens a closed one. */
export function DeadlineSheet({ job, visible, onClose }: DeadlineSheetProps): ReactElement {
  const isClosed = job.status === 'closed';
  const form = useForm({ values: { deadline: suggestedDeadline(job) } });
  const save = useApiMutation(api.reopenJob, {
    form,
    refresh: ['applications'],
    successMessage: isClosed ? 'Job reopened' : 'Deadline changed',
    onSuccess: onClose,
  });
  const submit = form.handleSubmit(({ deadline }) =>
    save.mutate({ params: { id: job.id }, body: { deadline, timeZone: deviceTimeZone() } }),
  );

  return (
    <Sheet
      visible={visible}
      title={isClosed ? 'Reopen this job' : 'Extend the deadline'}
      onClose={onClose}
      footer={
        <Button
          grow
          label={isClosed ? 'Reopen job' : 'Save deadline'}
          loading={save.isPending}
          onPress={submit}
        />
      }
    >
      <FormDate
        control={form.control}
        name="deadline"
        label="Deadline"
        optional
        min={toDay()}
        hint="With none, it stays open until you close it. Applicants hear when the date changes."
      />
    </Sheet>
  );
}
