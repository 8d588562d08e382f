import { z } from 'zod';
import { APPLICATION_STATUSES, type ApplicationStatus } from './application-status.ts';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, timestamp } from './fields.ts';
import { choice, JOB_LIMITS } from './job-input.ts';
import type { JobQuestion } from './jobs.ts';
import { LIMITS } from './limits.ts';
import { media } from './media.ts';
import { profileCard } from './profile-card.ts';
import { amount, currencyCode } from './rules/money.ts';
import { BUDGET_PERIODS } from './rules/pay.ts';
import { optionalText, requiredText, text } from './rules/text.ts';

export const HIRING_LIMITS = {
  samples: 6,
  answer: 1_000,
  privateNote: 2_000,
  /** How many applications one decision can cover. */
  selection: 5_000,
  /** How long a decision waits before the applicant is told. */
  undoSeconds: 10,
  /** How long after a job closes its undecided applications read "Closed without a decision". */
  lapseDays: 30,
  invitationsPerDay: 20,
} as const;

export const DECISIONS = ['shortlisted', 'hired', 'rejected'] as const;
export type Decision = (typeof DECISIONS)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  submitted: 'Submitted',
  shortlisted: 'Shortlisted',
  hired: 'Hired',
  rejected: 'Not selected',
  withdrawn: 'Withdrawn',
};

/** The applicant is still waiting for an answer. */
export function isUndecided(status: ApplicationStatus): boolean {
  return status === 'submitted' || status === 'shortlisted';
}

export const answerInput = z.object({
  questionId: id,
  value: z.union([z.boolean(), text('An answer', HIRING_LIMITS.answer)], 'Answer with text, true or false'),
});
export type AnswerInput = z.infer<typeof answerInput>;

/** Why this is no answer to the question, or null if it is one or none is needed. */
export function answerProblem(question: JobQuestion, value: AnswerInput['value'] | undefined): string | null {
  if (value === undefined || value === '') return question.required ? 'This question needs an answer' : null;
  if (question.kind === 'yes_no') return typeof value === 'boolean' ? null : 'Answer yes or no';
  return typeof value === 'string' ? null : 'Answer in words';
}

export const answer = z.object({
  questionId: id,
  /** As it was asked, whatever the job says now. */
  question: z.string(),
  value: z.union([z.boolean(), z.string()]),
});
export type Answer = z.infer<typeof answer>;

export const quote = z.object({ amount: z.number(), currency: z.string(), period: z.enum(BUDGET_PERIODS) });
export type Quote = z.infer<typeof quote>;

export const newApplication = z.object({
  clientId,
  coverNote: optionalText('The cover note', LIMITS.coverNote),
  documentMediaId: id.nullish(),
  sampleMediaIds: z
    .array(id)
    .max(HIRING_LIMITS.samples, `Choose at most ${HIRING_LIMITS.samples} samples`)
    .default([]),
  answers: z.array(answerInput).max(JOB_LIMITS.questions).default([]),
  /** Its currency and period are the job's, unless given. */
  quote: z
    .object({
      amount,
      currency: currencyCode.optional(),
      period: choice('Pay period', BUDGET_PERIODS).optional(),
    })
    .nullish(),
});
export type NewApplication = z.infer<typeof newApplication>;

export const jobBrief = z.object({
  id,
  title: z.string(),
  projectTitle: z.string().nullable(),
  isOpen: z.boolean(),
  poster: profileCard,
});
export type JobBrief = z.infer<typeof jobBrief>;

export const application = z.object({
  id,
  jobId: id.nullable(),
  /** Null once the job is gone, or hidden from the reader. */
  job: jobBrief.nullable(),
  applicantId: id,
  applicant: profileCard,
  /** Which party is reading. */
  side: z.enum(['applicant', 'poster']),
  /** The poster sees a decision at once; the applicant, when it can no longer be undone. */
  status: z.enum(APPLICATION_STATUSES),
  coverNote: z.string().nullable(),
  documentMediaId: id.nullable(),
  document: media.nullable(),
  samples: z.array(media),
  /** For the poster, when no samples were sent: the first pieces of the applicant's portfolio and gallery. */
  profileWork: z.array(media),
  answers: z.array(answer),
  quote: quote.nullable(),
  invited: z.boolean(),
  /** Always null for the applicant. */
  privateNote: z.string().nullable(),
  canMessage: z.boolean(),
  /** The other party has written since the reader last opened it. */
  hasNewMessage: z.boolean(),
  viewedAt: timestamp.nullable(),
  /** Since when it has read "Closed without a decision". */
  lapsedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Application = z.infer<typeof application>;

export const timelineEvent = z.object({
  id,
  kind: z.enum(['applied', 'viewed', 'shortlisted', 'hired', 'rejected', 'withdrawn', 'message']),
  /** Only a message has an author and a text. */
  authorId: id.nullable(),
  text: z.string().nullable(),
  createdAt: timestamp,
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const newTimelineMessage = z.object({ clientId, text: requiredText('A message', LIMITS.message) });
export type NewTimelineMessage = z.infer<typeof newTimelineMessage>;

export const messageToApplicants = optionalText('The message', LIMITS.message);

export const statusChange = z.object({
  status: choice('Status', [...DECISIONS, 'withdrawn']),
  message: messageToApplicants,
});
export type StatusChange = z.infer<typeof statusChange>;

export const SAMPLE_SOURCES = ['portfolio', 'gallery', 'posts'] as const;
export type SampleSource = (typeof SAMPLE_SOURCES)[number];

export const applicationEndpoints = endpoints('applications', {
  applyToJob: {
    method: 'POST',
    path: '/jobs/:id/applications',
    summary: 'Apply to a job, or apply again after withdrawing',
    creates: true,
    body: newApplication,
    reply: application,
  },
  listMyApplications: {
    method: 'GET',
    path: '/applications',
    summary: 'The applications that you sent, newest first',
    query: pageQuery,
    reply: page(application),
  },
  getApplication: {
    method: 'GET',
    path: '/applications/:id',
    summary: 'An application that you sent or received',
    reply: application,
  },
  setApplicationStatus: {
    method: 'PATCH',
    path: '/applications/:id',
    summary: 'Decide on an application, or withdraw your own, with immediate effect',
    body: statusChange,
    reply: application,
  },
  viewApplication: {
    method: 'POST',
    path: '/applications/:id/views',
    summary: 'Record that you opened an application and read its messages',
  },
  listTimeline: {
    method: 'GET',
    path: '/applications/:id/timeline',
    summary: "An application's steps and messages, newest first",
    query: pageQuery,
    reply: page(timelineEvent),
  },
  writeOnTimeline: {
    method: 'POST',
    path: '/applications/:id/messages',
    summary: 'Write to an applicant, or to the poster once they have written or hired you',
    creates: true,
    body: newTimelineMessage,
    reply: timelineEvent,
  },
  listSampleChoices: {
    method: 'GET',
    path: '/sample-choices',
    summary: 'Your own work that can be sent as samples, newest first',
    query: pageQuery.extend({ source: z.enum(SAMPLE_SOURCES).default('portfolio') }),
    reply: page(media),
  },
});
