import { LIMITS, messageToApplicants } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { Button, Sheet, TextField } from '@/shared/components';
import { useDraft } from '@/shared/services';

interface MessageSheetProps {
  visible: boolean;
  title: string;
  /** What will happen, above the field. */
  children: ReactNode;
  /** Names the kept draft. Null leaves the field out, when nobody would get the message. */
  draftName: string | null;
  placeholder: string;
  confirmLabel: string;
  isSending: boolean;
  disabled?: boolean;
  /** Call `onSent` once the server has the message. */
  onConfirm: (message: string, onSent: () => void) => void;
  onClose: () => void;
}

/** Confirms an answer to applicants, with an optional message that is kept until it is sent. */
export function MessageSheet(props: MessageSheetProps): ReactElement {
  const {
    visible,
    title,
    children,
    draftName,
    placeholder,
    confirmLabel,
    isSending,
    disabled,
    onConfirm,
    onClose,
  } = props;
  const draft = useDraft(`applicant-message/${draftName}`, '');
  const error = messageToApplicants.safeParse(draft.value).error?.issues[0]?.message;

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          grow
          label={confirmLabel}
          loading={isSending}
          disabled={disabled || error !== undefined}
          onPress={() => onConfirm(draft.value, draft.clear)}
        />
      }
    >
      {children}
      {draftName && (
        <TextField
          label="Message"
          optional
          lines={4}
          max={LIMITS.message}
          placeholder={placeholder}
          value={draft.value}
          onChangeText={draft.setValue}
          error={error}
        />
      )}
    </Sheet>
  );
}
