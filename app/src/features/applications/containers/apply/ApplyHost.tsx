import { api, type Job } from '@creative-network/contract';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { navigationRef } from '@/shared/routes';
import { useApiQuery } from '@/shared/services';
import { ApplySheet } from './ApplySheet';

interface Opened {
  job: Job;
  /** The screen that opened it. */
  routeKey: string | undefined;
  /** Another screen lies over that one, such as Create business profile. */
  isCovered: boolean;
}

const useOpened = create<Opened | null>(() => null);

export function openApplySheet(job: Job): void {
  useOpened.setState({ job, routeKey: navigationRef.getCurrentRoute()?.key, isCovered: false }, true);
}

function closeApplySheet(): void {
  useOpened.setState(null, true);
}

function followNavigation(): void {
  const opened = useOpened.getState();
  if (!opened) return;
  const keys = navigationRef.getRootState()?.routes.map(({ key }) => key) ?? [];
  if (keys.some((key) => key === opened.routeKey))
    useOpened.setState({ isCovered: keys.at(-1) !== opened.routeKey });
  else closeApplySheet();
}

/** Holds the sheet apart from the job's screen, which loads again when "Applying as" switches profile. */
export function ApplyHost(): ReactElement | null {
  const opened = useOpened();
  const latest = useApiQuery(api.getJob, opened && { params: { id: opened.job.id } });
  useEffect(() => navigationRef.addListener('state', followNavigation), []);
  useEffect(() => closeApplySheet, []);
  if (!opened) return null;
  return (
    <ApplySheet
      key={opened.job.id}
      job={latest.data ?? opened.job}
      visible={!opened.isCovered}
      onClose={closeApplySheet}
    />
  );
}
