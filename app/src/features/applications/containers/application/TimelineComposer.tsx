import { api, LIMITS, newTimelineMessage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, TextField } from '@/shared/components';
import { sendOnEnter } from '@/shared/device';
import { showToast, useApiMutation, useDraft } from '@/shared/services';

export function TimelineComposer({ applicationId }: { applicationId: string }): ReactElement {
  const draft = useDraft(`application-message/${applicationId}`, '');

  /** Starts a new draft with what is left of the typed text once `sent` is taken off it. */
  function startNext(sent: string): void {
    let typed = '';
    draft.setValue((current) => (typed = current));
    draft.clear();
    draft.setValue(typed.startsWith(sent) ? typed.slice(sent.length) : typed);
  }

  const message = useApiMutation(api.writeOnTimeline, {
    onSuccess: (_event, { body }) => startNext(body.text),
    onAlreadyCreated: () => {
      startNext('');
      showToast('Your first try did arrive. Send again to add this version.');
    },
  });
  const body = { clientId: draft.clientId, text: draft.value };
  const problem = newTimelineMessage.safeParse(body).error?.issues[0]?.message;
  const canSend = problem === undefined && !message.isPending;

  function send(): void {
    if (canSend) message.mutate({ params: { id: applicationId }, body });
  }

  return (
    <>
      <TextField
        label="Write a message"
        placeholder="Write a message"
        hideLabel
        lines={2}
        max={LIMITS.message}
        value={draft.value}
        onKeyPress={sendOnEnter(send)}
        onChangeText={draft.setValue}
        error={draft.value.trim() ? problem : undefined}
        style={styles.field}
      />
      <IconButton
        icon="send"
        label="Send"
        background="brand"
        color="onBrand"
        size={20}
        disabled={!canSend}
        onPress={send}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
