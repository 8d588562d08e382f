import { api, type JobInput, type ProjectInput } from '@creative-network/contract';
import { ApiError, call } from '@/shared/services';
import type { FormParams } from '../../services/postingDrafts';
import type { Posting } from './readPosting';

export interface Submission {
  posting: Posting;
  params: FormParams;
  status: 'open' | 'draft';
  clientId: string;
  profileId: string;
}

/** An earlier try may have been saved though its reply was lost. What was changed since then is saved as an edit. */
async function createOrAmend(
  create: Promise<{ id: string }>,
  amend: (id: string) => Promise<void>,
): Promise<string> {
  try {
    return (await create).id;
  } catch (error) {
    if (!(error instanceof ApiError && error.existingId)) throw error;
    await amend(error.existingId);
    return error.existingId;
  }
}

async function amendJob(id: string, body: JobInput, { status, profileId }: Submission): Promise<void> {
  const job = await call(api.editJob, { params: { id }, body }, { profileId });
  if (job.status === 'draft' && status === 'open' && !job.project)
    await call(api.publishJob, { params: { id } }, { profileId });
}

async function amendProject(id: string, body: ProjectInput, submission: Submission): Promise<void> {
  const { posting, status, profileId } = submission;
  const { roles: saved } = await call(api.editProject, { params: { id }, body }, { profileId });
  for (const [index, role] of posting.roles.entries()) {
    const earlier = saved[index];
    if (earlier) await amendJob(earlier.id, role, submission);
    else await call(api.addRole, { params: { id }, body: role }, { profileId });
  }
  for (const dropped of saved.slice(posting.roles.length)) {
    const params = { id: dropped.id };
    if (dropped.status === 'draft') await call(api.deleteDraftJob, { params }, { profileId });
    else await call(api.closeJob, { params }, { profileId });
  }
  if (saved[0]?.status === 'draft' && status === 'open')
    await call(api.publishJob, { params: { id: saved[0].id } }, { profileId });
}

/** Saves a form by whichever route it is for, and returns the id of its job or project. Safe to repeat. */
export async function sendPosting(submission: Submission): Promise<string> {
  const { posting, params, status, clientId, profileId } = submission;
  const { project, roles } = posting;
  const as = { profileId };
  if (project) {
    if (params.editProjectId)
      return (await call(api.editProject, { params: { id: params.editProjectId }, body: project }, as)).id;
    const create = call(api.createProject, { body: { ...project, roles, status, clientId } }, as);
    return createOrAmend(create, (id) => amendProject(id, project, submission));
  }

  const [job] = roles as [JobInput];
  if (params.jobId) return (await call(api.editJob, { params: { id: params.jobId }, body: job }, as)).id;
  const create = params.projectId
    ? call(api.addRole, { params: { id: params.projectId }, body: { ...job, clientId } }, as)
    : call(api.createJob, { body: { ...job, status, clientId } }, as);
  return createOrAmend(create, (id) => amendJob(id, job, submission));
}
