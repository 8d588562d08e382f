import { api, LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PictureField } from '@/features/media';
import { FormText } from '@/shared/components';
import { useApiQuery } from '@/shared/services';
import type { PostingValues } from './postingValues';
import { PlaceFields, WorkDatesFold } from './SettingFields';

/** A draft keeps only the cover's id, because the link to an unpublished upload runs out. */
export function useCoverUrl(id: string | null | undefined): string | undefined {
  return useApiQuery(api.getMedia, id ? { params: { id } } : null).data?.url;
}

export function ProjectFields({ onCoverBusy }: { onCoverBusy: (busy: boolean) => void }): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const { field: cover, fieldState } = useController({ control, name: 'coverMediaId' });
  const coverUrl = useCoverUrl(cover.value);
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
        url={coverUrl ?? null}
        error={fieldState.error?.message}
        onChange={(media) => cover.onChange(media?.id ?? null)}
        onBusyChange={onCoverBusy}
      />
      <PlaceFields />
      <WorkDatesFold />
    </>
  );
}
