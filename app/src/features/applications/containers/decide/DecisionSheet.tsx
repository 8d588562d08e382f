import { APPLICATION_STATUS_LABELS, HIRING_LIMITS, type Decision } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Text } from '@/shared/components';
import type { Decisions } from '../../services/useDecisions';
import { DECISION_WORDS } from '../../services/wording';
import { MessageSheet } from './MessageSheet';

const PLACEHOLDERS: Record<Decision, string> = {
  shortlisted: 'What happens next, and when?',
  hired: 'Welcome them, and say how to get started.',
  rejected: 'A kind word or a reason goes a long way.',
};

export function DecisionSheet({ decisions }: { decisions: Decisions }): ReactElement | null {
  const { proposal, isSending, send, dismiss } = decisions;
  if (!proposal) return null;
  const { chosen, status } = proposal;
  const { verb } = DECISION_WORDS[status];
  // A message begun for one person must not turn up, ready to send, for another.
  const audience = chosen.applicationIds.length === 1 ? chosen.applicationIds[0] : chosen.jobId;

  return (
    <MessageSheet
      visible
      title={`${verb} ${chosen.name}`}
      draftName={`${audience}/${status}`}
      placeholder={PLACEHOLDERS[status]}
      confirmLabel={verb}
      isSending={isSending}
      onConfirm={(message, onSent) => send(proposal, message, onSent)}
      onClose={dismiss}
    >
      <Text variant="small" color="secondary">
        {`They will see “${APPLICATION_STATUS_LABELS[status]}” after ${HIRING_LIMITS.undoSeconds} seconds. Until then you can undo it.`}
      </Text>
    </MessageSheet>
  );
}
