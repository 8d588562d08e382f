import { api, LIMITS, type Media } from '@creative-network/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PictureField } from '@/features/media';
import { FormText } from '@/shared/components';
import { useApiQuery, type ApiQuery } from '@/shared/services';
import type { PostingValues } from './postingValues';
import { PlaceFields, WorkDatesFold } from './SettingFields';

/** A draft keeps only the cover's id, because the link to an unpublished upload runs out. */
export function useCover(id: string | null | undefined): ApiQuery<Media> {
  return useApiQuery(api.getMedia, id ? { params: { id } } : null);
}

export function ProjectFields({ onCoverBusy }: { onCoverBusy: (busy: boolean) => void }): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const { field: cover, fieldState } = useController({ control, name: 'coverMediaId' });
  const upload = useCover(cover.value);
  const [hasLapsed, setHasLapsed] = useState(false);
  // An upload that was never published is removed after a time, and a draft can outlive it.
  const isGone = upload.error?.code === 'not_found';
  const dropCover = useEffectEvent(() => cover.onChange(null));
  if (isGone && !hasLapsed) setHasLapsed(true);
  useEffect(() => {
    if (isGone) dropCover();
  }, [isGone]);

  return (
    <>
      <FormText
        control={control}
        name="title"
        label="Project title"
        placeholder="The film, record, show or campaign"
        max={LIMITS.title}
      />
      <FormText
        control={control}
        name="brief"
        label="Brief"
        placeholder="What are you making?"
        lines={4}
        max={LIMITS.jobDescription}
      />
      <PictureField
        label="Cover"
        optional
        shape="cover"
        url={upload.data?.url ?? null}
        hint={
          hasLapsed && !cover.value ? 'Your earlier cover is no longer available. Add it again.' : undefined
        }
        error={fieldState.error?.message}
        onChange={(media) => cover.onChange(media?.id ?? null)}
        onBusyChange={onCoverBusy}
      />
      <PlaceFields />
      <WorkDatesFold />
    </>
  );
}
