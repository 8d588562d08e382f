import type { z } from 'zod';
import { useDraft } from './drafts';
import { showToast } from './toast';

export interface MessageDraft {
  body: { clientId: string; text: string };
  setText: (text: string) => void;
  /** Why it cannot be sent as it is. */
  problem: string | undefined;
  /** Options for the mutation that sends it. */
  afterSending: {
    onSuccess: (reply: unknown, args: { body: { text: string } }) => void;
    onAlreadyCreated: () => void;
  };
}

/** The kept draft of a box that sends one text after another. What is typed while one is on its way stays. */
export function useMessageDraft(name: string, schema: z.ZodType): MessageDraft {
  const draft = useDraft(name, '');
  const body = { clientId: draft.clientId, text: draft.value };

  /** Starts a new draft with what is left of the typed text once `sent` is taken off it. */
  function startNext(sent: string): void {
    let typed = '';
    draft.setValue((current) => (typed = current));
    draft.clear();
    draft.setValue(typed.startsWith(sent) ? typed.slice(sent.length) : typed);
  }

  return {
    body,
    setText: draft.setValue,
    problem: schema.safeParse(body).error?.issues[0]?.message,
    afterSending: {
      onSuccess: (_reply, args) => startNext(args.body.text),
      onAlreadyCreated: () => {
        startNext('');
        showToast('Your first try did arrive. Send again to add this version.');
      },
    },
  };
}
