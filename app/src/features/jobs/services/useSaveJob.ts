import { api, type JobCard } from '@creative-network/contract';
import { useState } from 'react';
import { tapFeedback } from '@/shared/device';
import { activeProfileId, call, refreshTopics, updateCached, withRetry } from '@/shared/services';

type Bookmark = Pick<JobCard, 'id' | 'saved'>;

/** Marks every copy on screen, so that no bookmark flickers back while the lists reload. */
function markSaved(id: string, saved: boolean): void {
  const mark = <Card extends JobCard>(job: Card): Card => (job.id === id ? { ...job, saved } : job);
  updateCached(api.listJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.listProfileJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.listSavedJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.getJob, (job) => ({ ...mark(job), otherRoles: job.otherRoles.map(mark) }));
  updateCached(api.getProject, (project) => ({ ...project, roles: project.roles.map(mark) }));
}

async function sendWish({ id, saved }: Bookmark, profileId: string | null): Promise<void> {
  await call(saved ? api.saveJob : api.unsaveJob, { params: { id } }, { profileId });
  if (profileId === activeProfileId()) markSaved(id, saved);
  void refreshTopics(api.saveJob.topic);
}

/** Every card in a list calls this, so it holds one piece of state and no mutation observer. */
export function useSaveJob({ id, saved }: Bookmark): {
  isSaved: boolean;
  toggle: () => void;
} {
  // A list reuses this card for other jobs, so what is pending counts only for its own id.
  const [pending, setPending] = useState<Bookmark>();
  const isSaved = pending?.id === id ? pending.saved : saved;
  return {
    isSaved,
    toggle: () => {
      tapFeedback();
      const wish = { id, saved: !isSaved };
      const profileId = activeProfileId();
      withRetry(() => {
        setPending(wish);
        return sendWish(wish, profileId).finally(() =>
          setPending((latest) => (latest === wish ? undefined : latest)),
        );
      });
    },
  };
}
