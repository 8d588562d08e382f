import { api, type JobCard } from '@creative-network/contract';
import { tapFeedback } from '@/shared/device';
import { updateCached, useApiMutation } from '@/shared/services';

/** Marks every copy on screen, so that no bookmark flickers back while the lists reload. */
function markSaved(id: string, saved: boolean): void {
  const mark = <Card extends JobCard>(job: Card): Card => (job.id === id ? { ...job, saved } : job);
  updateCached(api.listJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.listProfileJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.listSavedJobs, (page) => ({ ...page, items: page.items.map(mark) }));
  updateCached(api.getJob, (job) => ({ ...mark(job), otherRoles: job.otherRoles.map(mark) }));
  updateCached(api.getProject, (project) => ({ ...project, roles: project.roles.map(mark) }));
}

export function useSaveJob({ id, saved }: Pick<JobCard, 'id' | 'saved'>): {
  isSaved: boolean;
  toggle: () => void;
} {
  const save = useApiMutation(api.saveJob, { onSuccess: (_reply, { params }) => markSaved(params.id, true) });
  const unsave = useApiMutation(api.unsaveJob, {
    onSuccess: (_reply, { params }) => markSaved(params.id, false),
  });
  // A list reuses this card for other jobs, so what is pending counts only for its own id.
  const isSaved = save.pendingArgs?.params.id === id || (saved && unsave.pendingArgs?.params.id !== id);
  return {
    isSaved,
    toggle: () => {
      tapFeedback();
      (isSaved ? unsave : save).mutate({ params: { id } });
    },
  };
}
