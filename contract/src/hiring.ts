import { z } from 'zod';
import { APPLICATION_STATUSES } from './application-status.ts';
import { application, DECISIONS, HIRING_LIMITS, jobBrief, messageToApplicants } from './applications.ts';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, queryFlag, queryList, searchQuery, timestamp } from './fields.ts';
import { choice } from './job-input.ts';
import { job } from './jobs.ts';
import { text } from './rules/text.ts';

export const applicantFilter = z.object({
  q: searchQuery.optional(),
  status: queryList(choice('Status', APPLICATION_STATUSES)).optional(),
  unseen: queryFlag.optional(),
  /** Ids of the yes/no questions that were answered yes. */
  yes: queryList(id).optional(),
  no: queryList(id).optional(),
});
export type ApplicantFilter = z.infer<typeof applicantFilter>;

export const roleProgress = z.object({
  id,
  title: z.string(),
  isOpen: z.boolean(),
  openings: z.int(),
  counts: z.record(z.enum(APPLICATION_STATUSES), z.int()),
  unseen: z.int(),
});
export type RoleProgress = z.infer<typeof roleProgress>;

/** Each wording that a yes/no question has had is tallied apart, since it may have meant something else. */
export const questionTally = z.object({ questionId: id, question: z.string(), yes: z.int(), no: z.int() });
export type QuestionTally = z.infer<typeof questionTally>;

export const hiringOverview = z.object({
  role: roleProgress,
  projectTitle: z.string().nullable(),
  /** Every published role of the job's project, or the job alone. */
  roles: z.array(roleProgress),
  questions: z.array(questionTally),
});
export type HiringOverview = z.infer<typeof hiringOverview>;

export const newDecision = z.object({
  clientId,
  applicationIds: z
    .array(id)
    .min(1, 'Choose at least one applicant')
    .max(HIRING_LIMITS.selection, `Choose at most ${HIRING_LIMITS.selection} applicants at once`),
  status: choice('Status', DECISIONS),
  message: messageToApplicants,
});
export type NewDecision = z.infer<typeof newDecision>;

export const privateNoteInput = z.object({ text: text('The note', HIRING_LIMITS.privateNote) });

export const newInvitation = z.object({ clientId, profileId: id });
export type NewInvitation = z.infer<typeof newInvitation>;

export const invitation = z.object({ id, inviteeId: id, job: jobBrief, createdAt: timestamp });
export type Invitation = z.infer<typeof invitation>;

export const invitableJob = z.object({
  job: jobBrief,
  state: z.enum(['invitable', 'invited', 'applied']),
});
export type InvitableJob = z.infer<typeof invitableJob>;

export const hiringEndpoints = endpoints('applications', {
  getHiringOverview: {
    method: 'GET',
    path: '/jobs/:id/hiring',
    summary: 'Applicant counts for your job and the other roles of its project',
    reply: hiringOverview,
  },
  listApplicants: {
    method: 'GET',
    path: '/jobs/:id/applications',
    summary: 'The applications to your job, newest first',
    query: pageQuery.extend(applicantFilter.shape),
    reply: page(application),
  },
  listApplicantIds: {
    method: 'GET',
    path: '/jobs/:id/application-ids',
    summary: 'The ids of the matching applications in list order, to select them all or step through them',
    query: applicantFilter,
    reply: z.object({ ids: z.array(id) }),
  },
  exportApplicants: {
    method: 'GET',
    path: '/jobs/:id/applications.csv',
    summary: 'The matching applications as a spreadsheet',
    query: applicantFilter,
    download: 'text/csv; charset=utf-8',
  },
  decide: {
    method: 'POST',
    path: '/jobs/:id/decisions',
    summary: `Decide on applications. The applicants are told after ${HIRING_LIMITS.undoSeconds} seconds unless it is undone`,
    creates: true,
    body: newDecision,
    reply: z.object({ id }),
  },
  undoDecision: {
    method: 'DELETE',
    path: '/decisions/:id',
    summary: 'Undo a decision that the applicants have not been told yet',
  },
  setPrivateNote: {
    method: 'PUT',
    path: '/applications/:id/private-note',
    summary: 'Keep a note that the applicant never sees. Empty text removes it',
    body: privateNoteInput,
  },
  finishHiring: {
    method: 'POST',
    path: '/jobs/:id/finish',
    summary: 'Close your job and tell everyone still undecided that they were not selected',
    body: z.object({ message: messageToApplicants }),
    reply: job,
  },
  inviteToApply: {
    method: 'POST',
    path: '/jobs/:id/invitations',
    summary: 'Invite someone to apply to your job',
    creates: true,
    body: newInvitation,
    reply: invitation,
  },
  listJobInvitations: {
    method: 'GET',
    path: '/job-invitations',
    summary: 'Open jobs that you were invited to and have not applied to',
    query: pageQuery,
    reply: page(invitation),
  },
  dismissJobInvitation: {
    method: 'DELETE',
    path: '/job-invitations/:id',
    summary: 'Put away an invitation that you received. Its sender is not told',
  },
  listInvitableJobs: {
    method: 'GET',
    path: '/profiles/:id/invitable-jobs',
    summary: 'Your open jobs, and whether this profile can be invited to each',
    query: pageQuery,
    reply: page(invitableJob).extend({ invitationsLeft: z.int() }),
  },
});
