import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { sendOnEnter } from '../../device';
import type { MessageDraft } from '../../services';
import { IconButton } from '../basics/IconButton';
import { TextField } from './TextField';

interface SendFieldProps {
  label: string;
  max: number;
  draft: Omit<MessageDraft, 'afterSending'>;
  isSending: boolean;
  onSend: () => void;
  ref?: Ref<TextInput>;
}

/** A text box and its Send button, for a screen's `footer`. */
export function SendField({ label, max, draft, isSending, onSend, ref }: SendFieldProps): ReactElement {
  const { text } = draft.body;
  const canSend = draft.problem === undefined && !isSending;

  function send(): void {
    if (canSend) onSend();
  }

  return (
    <>
      <TextField
        {...{ ref, label, max }}
        placeholder={label}
        hideLabel
        multiline
        value={text}
        onKeyPress={sendOnEnter(send)}
        onChangeText={draft.setText}
        error={text.trim() ? draft.problem : undefined}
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
