import { EMPTY_MESSAGE, LIMITS, newMessage } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentsField, useUploads, type SavedUpload } from '@/features/media';
import { IconButton, SendField } from '@/shared/components';
import { useDraft } from '@/shared/services';
import { space } from '@/styles';
import { sendMessage } from '../../services/outbox';

const BLANK: { text: string; pictures: SavedUpload[] } = { text: '', pictures: [] };

interface MessageBarProps {
  profileId: string;
  conversationId: string;
  onSent: () => void;
}

export function MessageBar({ profileId, conversationId, onSent }: MessageBarProps): ReactElement {
  const draft = useDraft(`chat/${conversationId}`, BLANK);
  const uploads = useUploads({
    max: 1,
    kinds: ['image'],
    initial: draft.value.pictures,
    onChange: (pictures) => draft.setValue((current) => ({ ...current, pictures })),
  });
  const [isAddingPicture, setIsAddingPicture] = useState(false);

  const typed = newMessage.shape.text.safeParse(draft.value.text);
  const media = uploads.media[0] ?? null;
  const text = typed.data ?? null;
  const hasPicture = uploads.items.length > 0;

  function send(): void {
    sendMessage({ clientId: draft.clientId, profileId, conversationId, text, media });
    uploads.reset();
    draft.clear();
    setIsAddingPicture(false);
    onSent();
  }

  return (
    <View style={styles.bar}>
      {(isAddingPicture || hasPicture) && <AttachmentsField uploads={uploads} />}
      <View style={styles.row}>
        {!hasPicture && (
          <IconButton
            icon={isAddingPicture ? 'close' : 'camera-outline'}
            label={isAddingPicture ? 'Close photo choices' : 'Add a photo'}
            color="brand"
            onPress={() => setIsAddingPicture(!isAddingPicture)}
          />
        )}
        <SendField
          label="Message"
          max={LIMITS.message}
          draft={{
            body: { clientId: draft.clientId, text: draft.value.text },
            setText: (next) => draft.setValue((current) => ({ ...current, text: next })),
            problem: typed.error?.issues[0]?.message ?? (text || media ? undefined : EMPTY_MESSAGE),
          }}
          isSending={!uploads.ready}
          onSend={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
