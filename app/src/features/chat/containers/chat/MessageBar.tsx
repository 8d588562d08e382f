import { LIMITS, newMessage } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentsField, useUploads, type SavedUpload } from '@/features/media';
import { IconButton, TextField } from '@/shared/components';
import { sendOnEnter } from '@/shared/device';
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
  const canSend = typed.success && uploads.ready && Boolean(typed.data ?? media);

  function send(): void {
    if (!canSend) return;
    sendMessage({ clientId: draft.clientId, profileId, conversationId, text: typed.data ?? null, media });
    uploads.reset();
    draft.clear();
    setIsAddingPicture(false);
    onSent();
  }

  return (
    <View style={styles.bar}>
      {(isAddingPicture || uploads.items.length > 0) && <AttachmentsField uploads={uploads} />}
      <View style={styles.row}>
        <IconButton
          icon={isAddingPicture ? 'close' : 'camera-outline'}
          label={isAddingPicture ? 'Close photo choices' : 'Add a photo'}
          color="brand"
          onPress={() => setIsAddingPicture(!isAddingPicture)}
        />
        <TextField
          label="Message"
          hideLabel
          placeholder="Message"
          multiline
          max={LIMITS.message}
          error={typed.error?.issues[0]?.message}
          value={draft.value.text}
          onChangeText={(text) => draft.setValue((current) => ({ ...current, text }))}
          onKeyPress={sendOnEnter(send)}
          style={styles.field}
        />
        <IconButton
          icon="md:send"
          label="Send"
          color="onBrand"
          background="brand"
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  field: { flex: 1 },
});
