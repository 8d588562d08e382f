import type { JobCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/shared/components';
import { useSaveJob } from '../../services/useSaveJob';

export function SaveJobButton({ job }: { job: JobCard }): ReactElement {
  const { isSaved, toggle } = useSaveJob(job);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color="brand"
      label={`${isSaved ? 'Unsave' : 'Save'} ${job.title}`}
      onPress={toggle}
    />
  );
}
