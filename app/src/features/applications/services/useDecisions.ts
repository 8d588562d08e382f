import { api, type Application, type Decision } from '@creative-network/contract';
import { useState } from 'react';
import { tapFeedback } from '@/shared/device';
import { openScreen } from '@/shared/routes';
import { newClientId, showError, showToast, updateCached, useApiMutation } from '@/shared/services';
import { DECISION_WORDS, type Chosen } from './wording';

export interface Proposal {
  chosen: Chosen;
  status: Decision;
}

export interface Decisions {
  /** The quick way. A hire still stops to ask, since it deserves a message. */
  decide: (proposal: Proposal) => void;
  /** Opens the sheet that takes a message. */
  propose: (proposal: Proposal) => void;
  proposal: Proposal | null;
  dismiss: () => void;
  send: (proposal: Proposal, message?: string | null, onSent?: () => void) => void;
  isSending: boolean;
  /** The decision on its way to the server for this application. */
  sendingFor: (applicationId: string) => Decision | undefined;
}

interface DecisionListeners {
  onDecided: (applicationIds: string[]) => unknown;
  /** Undo was pressed. The screen may have been left by then. */
  onUndone?: (applicationIds: string[]) => unknown;
}

/** Shows what the server has just confirmed, without waiting for the lists to load again. */
function showDecision(applicationIds: string[], status: Decision): void {
  const decided = new Set(applicationIds);
  const update = (application: Application): Application =>
    decided.has(application.id) && application.status !== 'withdrawn'
      ? { ...application, status }
      : application;
  updateCached(api.listApplicants, (page) => ({ ...page, items: page.items.map(update) }));
  updateCached(api.getApplication, update);
}

/** The server keeps a decision from the applicant during the Undo time, so nothing here has to wait or remember. */
export function useDecisions({ onDecided, onUndone }: DecisionListeners): Decisions {
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const [attempts] = useState(() => new Map<string | undefined, { name: string; onSent?: () => void }>());

  const undo = useApiMutation(api.undoDecision, {
    refresh: ['jobs'],
    successMessage: 'Undone. Nobody was told.',
    onError: (error) => {
      if (error.isTemporary) return false;
      showError(error);
      return true;
    },
  });
  const decision = useApiMutation(api.decide, {
    refresh: ['jobs'],
    onSuccess: ({ id }, { body: { clientId, applicationIds, status } }) => {
      const attempt = attempts.get(clientId);
      attempts.delete(clientId);
      attempt?.onSent?.();
      showDecision(applicationIds, status);
      setProposal(null);
      tapFeedback();
      showToast(`${attempt?.name} ${DECISION_WORDS[status].done}`, {
        label: 'Undo',
        onPress: () => {
          undo.mutate({ params: { id } });
          onUndone?.(applicationIds);
        },
      });
      onDecided(applicationIds);
    },
    onError: ({ code, message }, { params }) => {
      if (code !== 'limit_reached') return false;
      setProposal(null);
      showToast(message, { label: 'Edit job', onPress: () => openScreen('JobForm', { jobId: params.id }) });
      return true;
    },
  });

  const send: Decisions['send'] = ({ chosen: { jobId, applicationIds, name }, status }, message, onSent) => {
    const clientId = newClientId();
    attempts.set(clientId, { name, onSent });
    decision.mutate({ params: { id: jobId }, body: { clientId, applicationIds, status, message } });
  };

  return {
    decide: (next) => (next.status === 'hired' ? setProposal(next) : send(next)),
    propose: setProposal,
    proposal,
    dismiss: () => setProposal(null),
    send,
    isSending: decision.isPending,
    sendingFor: (id) =>
      decision.pendingArgs?.body.applicationIds.includes(id) ? decision.pendingArgs.body.status : undefined,
  };
}
