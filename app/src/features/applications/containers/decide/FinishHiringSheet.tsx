import { api, type RoleProgress } from '@creative-network/contract';
import { useRef, type ReactElement } from 'react';
import { FactRow, QueryView, Text } from '@/shared/components';
import { plural, useApiMutation, useApiQuery } from '@/shared/services';
import { undecidedCount } from '../../services/wording';
import { MessageSheet } from './MessageSheet';

interface FinishHiringSheetProps {
  jobId: string;
  visible: boolean;
  onClose: () => void;
}

function Consequences({ role }: { role: RoleProgress }): ReactElement {
  const waiting = undecidedCount(role);
  const { hired, shortlisted } = role.counts;
  const including = shortlisted > 0 ? `, including ${shortlisted} on your shortlist,` : '';
  return (
    <>
      <FactRow
        icon="checkmark-circle-outline"
        label={role.title}
        value={`${hired} of ${plural(role.openings, 'opening')} filled`}
      />
      <Text>
        {role.isOpen ? 'This closes the job. ' : ''}
        {waiting > 0
          ? `${plural(waiting, 'undecided applicant')}${including} will be told right away that they were not selected. This can't be undone.`
          : 'Every applicant already has an answer.'}
      </Text>
    </>
  );
}

export function FinishHiringSheet({ jobId, visible, onClose }: FinishHiringSheetProps): ReactElement {
  const params = { id: jobId };
  const overview = useApiQuery(api.getHiringOverview, visible ? { params } : null);
  const forgetMessage = useRef<() => void>(undefined);
  const finish = useApiMutation(api.finishHiring, {
    refresh: ['jobs'],
    successMessage: 'Hiring finished. Everyone has an answer.',
    onSuccess: () => {
      forgetMessage.current?.();
      onClose();
    },
  });
  const role = overview.data?.role;

  return (
    <MessageSheet
      visible={visible}
      title="Finish hiring"
      draftName={role && undecidedCount(role) > 0 ? `${jobId}/finish` : null}
      placeholder="Thank them for applying. Each of them gets this."
      confirmLabel="Finish hiring"
      isSending={finish.isPending}
      disabled={!role}
      onConfirm={(message, onSent) => {
        forgetMessage.current = onSent;
        finish.mutate({ params, body: { message } });
      }}
      onClose={onClose}
    >
      <QueryView query={overview}>{(loaded) => <Consequences role={loaded.role} />}</QueryView>
    </MessageSheet>
  );
}
