import { api, HIRING_LIMITS, privateNoteInput, type Application } from '@creative-network/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextField } from '@/shared/components';
import { useApiMutation, useDraft, useIsOnline } from '@/shared/services';

const PAUSE_MS = 800;

/** Saves itself when typing pauses, on reconnecting and on leaving. Until the server has it, the text is kept on the device. */
export function PrivateNote({
  application: { id, privateNote },
}: {
  application: Application;
}): ReactElement {
  const unsaved = useDraft<string | null>(`private-note/${id}`, null);
  const [text, setText] = useState(unsaved.value ?? privateNote ?? '');
  const error = privateNoteInput.safeParse({ text }).error?.issues[0]?.message;
  const note = useApiMutation(api.setPrivateNote, {
    onSuccess: (_reply, { body }) => unsaved.setValue((typed) => (typed === body.text ? null : typed)),
  });
  const isOnline = useIsOnline();
  const isSaved = unsaved.value === null;

  const save = useEffectEvent(() => {
    if (!isSaved && !error) note.mutate({ params: { id }, body: { text } });
  });
  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(() => save(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isOnline]);
  useEffect(() => () => save(), []);

  return (
    <TextField
      label="Private note"
      hint={
        isSaved
          ? `${text.trim() ? 'Saved. ' : ''}The applicant never sees this.`
          : `Not saved yet${isOnline ? '' : '. It is kept on this device.'}`
      }
      lines={2}
      max={HIRING_LIMITS.privateNote}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        unsaved.setValue(typed);
      }}
      error={error}
    />
  );
}
