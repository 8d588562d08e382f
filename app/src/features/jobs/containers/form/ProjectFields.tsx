import { LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormPicture } from '@/features/media';
import { FormText } from '@/shared/components';
import type { PostingValues } from './postingValues';
import { PlaceFields, WorkDatesFold } from './SettingFields';

export function ProjectFields({ onCoverBusy }: { onCoverBusy: (busy: boolean) => void }): ReactElement {
  const form = useFormContext<PostingValues>();
  const { control } = form;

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
      <FormPicture
        form={form}
        name="coverMediaId"
        label="Cover"
        optional
        shape="cover"
        onBusyChange={onCoverBusy}
      />
      <PlaceFields />
      <WorkDatesFold />
    </>
  );
}
