import { api, SECTION_LIMITS, type GalleryItem, type Media } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AttachmentsField, useFormUploads, type SavedUpload } from '@/features/media';
import { DraftNotice, FormScreen, SubmitButton } from '@/shared/components';
import {
  activeProfileId,
  ApiError,
  call,
  refreshTopics,
  showErrorFor,
  useActiveProfile,
} from '@/shared/services';
import { showSaved } from '../../../services/sectionEdits';
import { useKeptForm } from './useKeptForm';

const AT_ONCE = 20;

/** The upload's id is also the client id, so a retry adds only the pieces that are missing. */
async function addPiece({ id: mediaId, alt: caption }: Media, profileId: string): Promise<GalleryItem> {
  try {
    return await call(api.addGalleryItem, { body: { mediaId, caption, clientId: mediaId } }, { profileId });
  } catch (error) {
    if (!(error instanceof ApiError && error.existingId)) throw error;
    return call(
      api.editGalleryItem,
      { params: { id: error.existingId }, body: { mediaId, caption } },
      { profileId },
    );
  }
}

export function GalleryUploadForm({ present }: { present: number }): ReactElement {
  const form = useForm<{ files: SavedUpload[] }>({ defaultValues: { files: [] } });
  const { draft, leaveSaved } = useKeptForm('gallery/new', form);
  const uploads = useFormUploads(form, 'files', {
    max: Math.min(AT_ONCE, SECTION_LIMITS.gallery - present),
    kinds: ['image', 'video'],
  });
  const profileId = useActiveProfile().id;
  const [isSaving, setIsSaving] = useState(false);

  async function addAll(): Promise<void> {
    for (const media of uploads.media) {
      const piece = await addPiece(media, profileId);
      // An alert can switch profile while the pieces go in.
      if (profileId === activeProfileId()) showSaved('gallery', piece);
    }
    void refreshTopics('profiles');
    leaveSaved();
  }

  function save(): void {
    const showFailure = showErrorFor(form);
    setIsSaving(true);
    addAll()
      .catch((error: unknown) => showFailure(error, save))
      .finally(() => setIsSaving(false));
  }

  return (
    <FormScreen
      title="Add to gallery"
      footer={
        <SubmitButton
          label="Save"
          obstacle={uploads.obstacle}
          disabled={uploads.items.length === 0}
          loading={isSaving}
          onPress={save}
        />
      }
    >
      <DraftNotice draft={draft} />
      <AttachmentsField
        uploads={uploads}
        label="Pictures and clips"
        hint={`Up to ${uploads.max} at a time.`}
        describeWith="caption"
      />
    </FormScreen>
  );
}
