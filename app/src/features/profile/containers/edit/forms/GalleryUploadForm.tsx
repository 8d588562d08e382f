import { api, SECTION_LIMITS } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { AttachmentsField, useUploads } from '@/features/media';
import { Button, FormScreen, Text, useDiscardGuard } from '@/shared/components';
import { goBack } from '@/shared/routes';
import { call, refreshTopics, showError } from '@/shared/services';
import { showSaved } from '../../../services/sectionEdits';

const AT_ONCE = 20;

export function GalleryUploadForm({ present }: { present: number }): ReactElement {
  const uploads = useUploads({
    max: Math.min(AT_ONCE, SECTION_LIMITS.gallery - present),
    kinds: ['image', 'video'],
  });
  const [isSaving, setIsSaving] = useState(false);
  const allowLeaving = useDiscardGuard(uploads.items.length > 0);

  async function addAll(): Promise<void> {
    // Each upload's id is also its client id, so a retry adds only those that are missing.
    for (const mediaId of uploads.mediaIds) {
      showSaved('gallery', await call(api.addGalleryItem, { body: { mediaId, clientId: mediaId } }));
    }
    void refreshTopics('profiles');
    allowLeaving();
    goBack();
  }

  function save(): void {
    setIsSaving(true);
    addAll()
      .catch((error: unknown) => showError(error, save))
      .finally(() => setIsSaving(false));
  }

  return (
    <FormScreen
      title="Add to gallery"
      footer={
        <Button
          grow
          label="Save"
          disabled={!uploads.ready || uploads.mediaIds.length === 0}
          loading={isSaving}
          onPress={save}
        />
      }
    >
      <AttachmentsField uploads={uploads} label="Pictures and clips" />
      <Text variant="small" color="secondary">
        After saving, tap a piece in the list to give it a caption.
      </Text>
    </FormScreen>
  );
}
