import { randomUUID } from 'node:crypto';
import type { JobInput, JobQuestion, QuestionInput } from '@creative-network/contract';
import type { Insertable, Selectable } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { fieldRefusal } from '../../errors.ts';
import { searchVector } from '../../platform/text-search.ts';
import { setAttachments } from '../media/attachments.ts';
import { endOfDay } from './deadline.ts';
import type { Poster } from './poster.ts';
import { jobSearchVector } from './search-index.ts';
import type { JobTables } from './tables.ts';

export type JobRow = Selectable<JobTables['jobs']>;
type JobColumns = Omit<Insertable<JobTables['jobs']>, 'id' | 'poster_id' | 'status' | 'created_at'>;

/** A reworded question is a new question, so that earlier answers stay with the wording that they answered. */
function withIds(asked: QuestionInput[], earlier: JobQuestion[]): JobQuestion[] {
  return asked.map((question) => {
    const same = earlier.find(({ text, kind }) => text === question.text && kind === question.kind);
    return { id: same?.id ?? randomUUID(), ...question };
  });
}

export function columnsOf(
  input: JobInput,
  poster: Poster,
  projectTitle?: string,
  earlier: JobQuestion[] = [],
): JobColumns {
  const timeZone = input.timeZone ?? poster.timeZone;
  return {
    title: input.title,
    description: input.description,
    art_type: input.artType,
    job_type: input.jobType,
    location: input.location ?? null,
    remote: input.remote ?? false,
    starts_on: input.startsOn ?? null,
    ends_on: input.endsOn ?? null,
    budget_min: input.budgetMin ?? null,
    budget_max: input.budgetMax ?? null,
    currency: input.currency,
    budget_period: input.budgetPeriod ?? 'fixed',
    openings: input.openings ?? 1,
    deadline: input.deadline ?? null,
    time_zone: timeZone,
    closes_at: input.deadline ? endOfDay(input.deadline, timeZone) : null,
    skills: input.skills ?? [],
    questions: JSON.stringify(withIds(input.questions ?? [], earlier)),
    deliverables: input.deliverables ?? null,
    usage_rights: input.usageRights ?? null,
    credit: input.credit ?? null,
    test_terms: input.testTerms ?? null,
    place: searchVector(input.location),
    search: jobSearchVector(input, poster.names, projectTitle),
  };
}

export function inputOf(row: JobRow): JobInput {
  return {
    title: row.title,
    description: row.description,
    artType: row.art_type,
    jobType: row.job_type,
    location: row.location,
    remote: row.remote,
    startsOn: row.starts_on,
    endsOn: row.ends_on,
    budgetMin: row.budget_min === null ? null : Number(row.budget_min),
    budgetMax: row.budget_max === null ? null : Number(row.budget_max),
    currency: row.currency,
    budgetPeriod: row.budget_period,
    openings: row.openings,
    deadline: row.deadline,
    timeZone: row.time_zone,
    skills: row.skills,
    questions: row.questions,
    deliverables: row.deliverables,
    usageRights: row.usage_rights,
    credit: row.credit,
    testTerms: row.test_terms,
  };
}

export function refusePassedDeadline(
  ctx: Context,
  closesAt: Date | null | undefined,
  field = 'deadline',
): void {
  if (closesAt && closesAt <= ctx.clock.now()) {
    throw fieldRefusal(field, 'The deadline has passed. Choose today or a later day');
  }
}

export async function setReferences(
  tx: Context,
  actor: Actor,
  jobId: string,
  mediaIds: string[] | undefined,
  field = 'referenceMediaIds',
): Promise<void> {
  if (!mediaIds) return;
  await setAttachments(tx, actor, {
    subjectId: jobId,
    slot: 'job.references',
    mediaIds,
    field,
    kinds: ['image', 'document'],
  });
}

interface Placement {
  id: string;
  status: 'draft' | 'open';
  project?: { id: string; title: string; position: number };
  /** Goes before a field's name in a refusal, such as `roles.2.`. */
  fieldPrefix?: string;
}

export async function insertJob(
  tx: Context,
  poster: Poster,
  input: JobInput,
  { id, status, project, fieldPrefix = '' }: Placement,
): Promise<void> {
  const columns = columnsOf(input, poster, project?.title);
  refusePassedDeadline(tx, columns.closes_at, `${fieldPrefix}deadline`);
  await tx.db
    .insertInto('jobs')
    .values({
      ...columns,
      id,
      status,
      poster_id: poster.profileId,
      project_id: project?.id ?? null,
      position: project?.position ?? 0,
      created_at: tx.clock.now(),
    })
    .execute();
  await setReferences(tx, poster, id, input.referenceMediaIds, `${fieldPrefix}referenceMediaIds`);
}
