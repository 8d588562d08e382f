import { z } from 'zod';
import { APPLICATION_STATUSES } from './application-status.ts';
import { endpoints } from './endpoint.ts';
import { id, page, pageQuery, timestamp } from './fields.ts';
import {
  JOB_TYPES,
  jobEdit,
  newJob,
  newProject,
  newRole,
  projectEdit,
  QUESTION_KINDS,
  reopening,
  TEST_TERMS,
} from './job-input.ts';
import { jobFilterQuery, jobSearchQuery, newSavedSearch, savedSearch } from './job-search.ts';
import { media } from './media.ts';
import { profileCard } from './profile-card.ts';
import { ART_TYPES } from './rules/disciplines.ts';
import { BUDGET_PERIODS } from './rules/pay.ts';

export const JOB_STATUSES = ['draft', 'open', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** Its id lasts for as long as its wording and kind do, so that an answer always belongs to the question as asked. */
export const jobQuestion = z.object({
  id,
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  required: z.boolean(),
});
export type JobQuestion = z.infer<typeof jobQuestion>;

const day = z.iso.date().nullable();

/** A job as it appears in lists. */
export const jobCard = z.object({
  id,
  posterId: id,
  poster: profileCard,
  project: z.object({ id, title: z.string() }).nullable(),
  title: z.string(),
  description: z.string(),
  artType: z.enum(ART_TYPES),
  jobType: z.enum(JOB_TYPES),
  location: z.string().nullable(),
  remote: z.boolean(),
  budgetMin: z.number().nullable(),
  budgetMax: z.number().nullable(),
  currency: z.string(),
  budgetPeriod: z.enum(BUDGET_PERIODS),
  openings: z.int(),
  deadline: day,
  /** The end of the deadline's day in the poster's time zone. */
  closesAt: timestamp.nullable(),
  /** `closed` as soon as `closesAt` has passed. */
  status: z.enum(JOB_STATUSES),
  createdAt: timestamp,
  saved: z.boolean(),
  /** Your account's application, whichever profile sent it. */
  myApplication: z.object({ id, status: z.enum(APPLICATION_STATUSES), applicantId: id }).nullable(),
  /** For the posting profile only. `total` leaves out those who withdrew. */
  applicants: z.object({ total: z.int(), unseen: z.int(), undecided: z.int(), hired: z.int() }).nullable(),
});
export type JobCard = z.infer<typeof jobCard>;

export const posterRecord = z.object({
  memberSince: timestamp,
  hires: z.int(),
  /** From 0 to 1, among applicants who were answered or whose job has closed. Null while there are none. */
  answeredShare: z.number().nullable(),
});
export type PosterRecord = z.infer<typeof posterRecord>;

export const job = jobCard.extend({
  timeZone: z.string(),
  startsOn: day,
  endsOn: day,
  skills: z.array(z.string()),
  questions: z.array(jobQuestion),
  references: z.array(media),
  deliverables: z.string().nullable(),
  usageRights: z.string().nullable(),
  credit: z.string().nullable(),
  testTerms: z.enum(TEST_TERMS).nullable(),
  /** One of your account's profiles posted it. */
  own: z.boolean(),
  posterRecord,
  otherRoles: z.array(jobCard),
});
export type Job = z.infer<typeof job>;

export const projectCard = z.object({
  id,
  posterId: id,
  title: z.string(),
  cover: media.nullable(),
  location: z.string().nullable(),
  remote: z.boolean(),
  startsOn: day,
  endsOn: day,
  openRoles: z.int(),
  createdAt: timestamp,
});
export type ProjectCard = z.infer<typeof projectCard>;

export const project = projectCard.extend({ poster: profileCard, brief: z.string(), roles: z.array(job) });
export type Project = z.infer<typeof project>;

/** Counting stops at 100, and `more` says that it did. */
export const jobCount = z.object({ count: z.int(), more: z.boolean() });
export type JobCount = z.infer<typeof jobCount>;

/** `otherPay` counts the jobs that a search leaves out only for their currency or period. */
export const jobCounts = z.object({ total: jobCount, otherPay: jobCount });
export type JobCounts = z.infer<typeof jobCounts>;

export const jobEndpoints = endpoints('jobs', {
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'Search the open jobs',
    query: jobSearchQuery,
    reply: page(jobCard),
  },
  countJobs: {
    method: 'GET',
    path: '/jobs/count',
    summary: 'How many open jobs a search finds',
    query: jobFilterQuery,
    reply: jobCounts,
  },
  listPostedJobs: {
    method: 'GET',
    path: '/jobs/posted',
    summary: 'The jobs that you posted, newest first',
    query: pageQuery.extend({ status: z.enum(JOB_STATUSES).optional() }),
    reply: page(jobCard),
  },
  listSavedJobs: {
    method: 'GET',
    path: '/jobs/saved',
    summary: 'Your saved jobs, last saved first',
    query: pageQuery,
    reply: page(jobCard),
  },
  listProfileJobs: {
    method: 'GET',
    path: '/profiles/:id/jobs',
    summary: "A profile's open jobs",
    query: pageQuery,
    reply: page(jobCard),
  },
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary: 'Post a job',
    creates: true,
    body: newJob,
    reply: job,
  },
  getJob: { method: 'GET', path: '/jobs/:id', summary: 'A job', reply: job },
  editJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Edit your job. Applicants hear when its pay or dates change',
    body: jobEdit,
    reply: job,
  },
  publishJob: {
    method: 'POST',
    path: '/jobs/:id/publish',
    summary: "Publish your draft, with its project's other roles",
    reply: job,
  },
  deleteDraftJob: { method: 'DELETE', path: '/jobs/:id', summary: 'Delete your draft' },
  closeJob: { method: 'POST', path: '/jobs/:id/close', summary: 'Stop new applications', reply: job },
  reopenJob: {
    method: 'POST',
    path: '/jobs/:id/reopen',
    summary: 'Take applications again. A deadline that has passed needs a new one, or null',
    body: reopening,
    reply: job,
  },
  saveJob: { method: 'PUT', path: '/jobs/:id/save', summary: 'Save a job' },
  unsaveJob: { method: 'DELETE', path: '/jobs/:id/save', summary: 'Remove a job from your saved jobs' },

  createProject: {
    method: 'POST',
    path: '/projects',
    summary: 'Post a project with all its roles, or nothing if one is refused',
    creates: true,
    body: newProject,
    reply: project,
  },
  getProject: { method: 'GET', path: '/projects/:id', summary: 'A project and its roles', reply: project },
  editProject: {
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Edit your project. Roles that share its place or dates follow',
    body: projectEdit,
    reply: project,
  },
  deleteDraftProject: {
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Delete your draft project with its roles',
  },
  addRole: {
    method: 'POST',
    path: '/projects/:id/roles',
    summary: 'Add a role to your project',
    creates: true,
    body: newRole,
    reply: job,
  },
  listProfileProjects: {
    method: 'GET',
    path: '/profiles/:id/projects',
    summary: "A profile's published projects, newest first",
    query: pageQuery,
    reply: page(projectCard),
  },

  listSavedSearches: {
    method: 'GET',
    path: '/saved-searches',
    summary: 'Your saved job searches',
    query: pageQuery,
    reply: page(savedSearch),
  },
  createSavedSearch: {
    method: 'POST',
    path: '/saved-searches',
    summary: 'Be notified when a job that matches is posted',
    creates: true,
    body: newSavedSearch,
    reply: savedSearch,
  },
  deleteSavedSearch: { method: 'DELETE', path: '/saved-searches/:id', summary: 'Delete a saved search' },
});
