import { api, type Job } from '@creative-network/contract';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { useApiQuery } from '@/shared/services';
import { ApplySheet } from './ApplySheet';

const useApplyingTo = create<{ job: Job | null }>(() => ({ job: null }));

export function openApplySheet(job: Job): void {
  useApplyingTo.setState({ job });
}

function closeApplySheet(): void {
  useApplyingTo.setState({ job: null });
}

/** Holds the sheet apart from the job's screen, which loads again when "Applying as" switches profile. */
export function ApplyHost(): ReactElement | null {
  const opened = useApplyingTo(({ job }) => job);
  const latest = useApiQuery(api.getJob, opened && { params: { id: opened.id } });
  useEffect(() => closeApplySheet, []);
  return opened && <ApplySheet key={opened.id} job={latest.data ?? opened} onClose={closeApplySheet} />;
}
