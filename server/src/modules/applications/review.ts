import {
  APPLICATION_STATUSES,
  HIRING_LIMITS,
  type ApplicantFilter,
  type Application,
  type HiringOverview,
  type Page,
  type PageQuery,
  type QuestionTally,
  type RoleProgress,
} from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeeApplication } from '../../access/applications.ts';
import { jobIsOpen } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import { matchesSearch } from '../../platform/text-search.ts';
import { postedJob } from './job.ts';
import { lockApplication, pageOfApplications } from './view.ts';

const isUnseen: Predicate = sql`(a.review_status = 'submitted' and a.seen_at is null)`;

/** The `applications` row named `a` was sent to the actor's job and passes the filter. */
function matching(actor: Actor, jobId: string, filter: ApplicantFilter): Predicate {
  const { q, status, unseen, yes = [], no = [] } = filter;
  const answers = [
    ...yes.map((questionId) => ({ questionId, value: true })),
    ...no.map((questionId) => ({ questionId, value: false })),
  ];
  const conditions = [sql`a.job_id = ${jobId} and a.poster_id = ${actor.profileId}`];
  if (status?.length === 1) conditions.push(sql`a.review_status = ${status[0]}`);
  else if (status) conditions.push(sql`a.review_status = any(${status}::text[])`);
  if (unseen) conditions.push(isUnseen);
  if (answers.length > 0)
    conditions.push(sql`a.status <> 'withdrawn' and a.answers @> ${JSON.stringify(answers)}::jsonb`);
  if (q) {
    conditions.push(sql`exists (
      select from (select a.search || person.search as words from profiles person where person.id = a.applicant_id) both_texts
      where ${matchesSearch('both_texts.words', q)} offset 0)`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listApplicants(
  ctx: Context,
  actor: Actor,
  jobId: string,
  query: PageQuery & ApplicantFilter,
): Promise<Page<Application>> {
  const page = await pageOfApplications(ctx, actor, matching(actor, jobId, query), query);
  // Any row proves that the job is the actor's.
  if (page.items.length === 0) await postedJob(ctx, actor, jobId);
  return page;
}

export async function listApplicantIds(
  ctx: Context,
  actor: Actor,
  jobId: string,
  filter: ApplicantFilter,
): Promise<{ ids: string[] }> {
  await postedJob(ctx, actor, jobId);
  const rows = await ctx.db
    .selectFrom('applications as a')
    .select('id')
    .where(matching(actor, jobId, filter))
    .where(canSeeApplication(actor, 'a'))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(HIRING_LIMITS.selection)
    .execute();
  return { ids: rows.map((row) => row.id) };
}

type RoleRow = RoleProgress & { projectTitle: string | null };

async function progressOfRoles(ctx: Context, actor: Actor, jobId: string): Promise<RoleRow[]> {
  const counts = APPLICATION_STATUSES.map(
    (status) => sql`${sql.lit(status)}, count(*) filter (where a.review_status = ${sql.lit(status)})`,
  );
  const { rows } = await sql<RoleRow>`
    select role.id, role.title, ${jobIsOpen('role', ctx.clock.now())} as "isOpen", role.openings, tally.counts, tally.unseen,
      (select title from projects where id = role.project_id) as "projectTitle"
    from jobs role
    cross join lateral (
      select json_build_object(${sql.join(counts)}) as counts, count(*) filter (where ${isUnseen}) as unseen
      from applications a where a.job_id = role.id and ${canSeeApplication(actor, 'a')}
    ) tally
    where role.id = ${jobId} or (role.project_id = (select project_id from jobs where id = ${jobId}) and role.status <> 'draft')
    order by role.position, role.id`.execute(ctx.db);
  return rows;
}

async function tallyQuestions(ctx: Context, actor: Actor, jobId: string): Promise<QuestionTally[]> {
  const { rows } = await sql<QuestionTally>`
    select given.answer->>'questionId' as "questionId", min(given.answer->>'question') as question,
      count(*) filter (where given.answer->'value' = 'true') as yes, count(*) filter (where given.answer->'value' = 'false') as no
    from applications a, jsonb_array_elements(a.answers) with ordinality given(answer, position)
    where a.job_id = ${jobId} and a.status <> 'withdrawn' and ${canSeeApplication(actor, 'a')}
      and jsonb_typeof(given.answer->'value') = 'boolean'
    group by 1 order by max(given.position), 2`.execute(ctx.db);
  return rows;
}

export async function getHiringOverview(ctx: Context, actor: Actor, jobId: string): Promise<HiringOverview> {
  await postedJob(ctx, actor, jobId);
  const [rows, questions] = await Promise.all([
    progressOfRoles(ctx, actor, jobId),
    tallyQuestions(ctx, actor, jobId),
  ]);
  const roles = rows.map(({ id, title, isOpen, openings, counts, unseen }) => ({
    id,
    title,
    isOpen,
    openings,
    counts,
    unseen,
  }));
  const role = found(
    roles.find(({ id }) => id === jobId),
    'job',
  );
  return { role, projectTitle: rows[0]?.projectTitle ?? null, roles, questions };
}

export function setPrivateNote(
  ctx: Context,
  actor: Actor,
  applicationId: string,
  text: string,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { side } = await lockApplication(tx, actor, applicationId);
    if (side !== 'poster') throw new Refusal('forbidden', "Only the job's poster can keep notes");
    await tx.db.deleteFrom('private_notes').where('application_id', '=', applicationId).execute();
    if (!text) return;
    await tx.db
      .insertInto('private_notes')
      .values({ application_id: applicationId, poster_id: actor.profileId, text })
      .execute();
  });
}
