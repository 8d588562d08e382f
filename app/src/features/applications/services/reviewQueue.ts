import { api, type ApplicantFilter, type Application } from '@creative-network/contract';
import { useState } from 'react';
import { openScreen } from '@/shared/routes';
import { primeCached, useApiQuery } from '@/shared/services';

/** The filter of the list that an application was last opened from. */
let openedFrom: { applicationId: string; filter: ApplicantFilter } | undefined;

/** A list holds the whole application, so its screen has nothing to wait for. */
export function openFromList(application: Application, filter: ApplicantFilter = {}): void {
  const applicationId = application.id;
  primeCached(api.getApplication, { params: { id: applicationId } }, application);
  openedFrom = { applicationId, filter };
  openScreen('Application', { applicationId });
}

interface ReviewQueue {
  position: number;
  length: number;
  previousId: string | undefined;
  nextId: string | undefined;
}

/** The list that the poster is stepping through. It is read once, so that deciding does not shift it under them. */
export function useReviewQueue(
  applicationId: string,
  application: Application | undefined,
): ReviewQueue | null {
  const [filter] = useState(() => (openedFrom?.applicationId === applicationId ? openedFrom.filter : {}));
  const [ids, setIds] = useState<string[]>();
  const jobId = application?.side === 'poster' ? application.jobId : null;
  const list = useApiQuery(
    api.listApplicantIds,
    jobId && !ids ? { params: { id: jobId }, query: filter } : null,
    { staleTime: 0 },
  );
  if (!ids && list.data && list.isFetchedAfterMount) {
    // Opening an unseen application takes it out of the unseen list.
    setIds(list.data.ids.includes(applicationId) ? list.data.ids : [applicationId, ...list.data.ids]);
  }

  const index = ids?.indexOf(applicationId) ?? -1;
  const nextId = index < 0 ? undefined : ids?.[index + 1];
  // Fetched ahead, so that Next shows at once.
  useApiQuery(api.getApplication, nextId ? { params: { id: nextId } } : null);
  if (!ids || index < 0) return null;
  return { position: index + 1, length: ids.length, previousId: ids[index - 1], nextId };
}
