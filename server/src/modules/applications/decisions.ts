import { HIRING_LIMITS, type Decision, type Job, type NewDecision } from '@creative-network/contract';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { canSeeApplication } from '../../access/applications.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { Refusal } from '../../errors.ts';
import { fromNow } from '../../platform/clock.ts';
import { closeJob } from '../jobs/service.ts';
import { notify } from '../notifications/notify.ts';
import { countHires, postedJob, refreshHiring, type PostedJob } from './job.ts';

interface Verdict {
  status: Decision;
  message?: string | null | undefined;
}

/** Records a decision on the job's applications that pass `which` as `a`, and returns how many there were. */
async function hold(
  tx: Context,
  job: PostedJob,
  which: Predicate,
  { id, status, message }: Verdict & { id: string },
): Promise<number> {
  const { rows } = await sql`
    with chosen as (
      update applications a set review_status = ${status}
      where a.job_id = ${job.id} and a.status <> 'withdrawn' and ${which}
      returning a.id
    )
    insert into held_decisions (decision_id, application_id, job_id, status, message, due_at)
    select ${id}, id, ${job.id}, ${status}, ${message ?? null}, ${fromNow(tx.clock, HIRING_LIMITS.undoSeconds * 1_000)}
    from chosen returning 1`.execute(tx.db);
  return rows.length;
}

/** Runs `change` under the job's lock, and rolls it back if it hires more people than there are openings. */
async function withinOpenings(
  tx: Context,
  actor: Actor,
  job: PostedJob,
  change: () => Promise<void>,
): Promise<void> {
  const before = await countHires(tx, actor, job.id);
  await change();
  const left = Math.max(job.openings - before, 0);
  if ((await countHires(tx, actor, job.id)) - before <= left) return;
  const problem =
    left === 0
      ? 'Every opening is filled'
      : `Only ${left} ${left === 1 ? 'opening is' : 'openings are'} left`;
  throw new Refusal('limit_reached', `${problem}. Edit the job to add more.`);
}

interface Delivered {
  id: string;
  applicant_id: string;
  poster_id: string;
  status: Decision;
  is_news: boolean;
  message: string | null;
}

/**
 * Tells the applicants whose latest held decision passes `ready` as `held`. Decisions that it replaced are never told.
 * The caller holds the job's lock.
 */
export async function deliver(tx: Context, jobId: string, ready: Predicate): Promise<void> {
  const { rows } = await sql<Delivered>`
    with due as (
      select held.*, held.status <> (select status from applications where id = held.application_id) as is_news
      from (
        select distinct on (application_id) application_id, status, message, due_at
        from held_decisions where job_id = ${jobId} order by application_id, position desc
      ) held where ${ready}
    ), cleared as (
      delete from held_decisions where application_id in (select application_id from due)
    )
    update applications a set status = due.status,
      poster_wrote = a.poster_wrote or due.message is not null,
      unread_by_applicant = a.unread_by_applicant or due.message is not null
    from due where a.id = due.application_id
    returning a.id, a.applicant_id, a.poster_id, a.status, due.is_news, due.message`.execute(tx.db);
  if (rows.length === 0) return;

  const changed = rows.filter((row) => row.is_news);
  const withMessage = rows.filter((row) => row.message !== null);
  const events = [
    ...changed.map((row) => ({ id: row.id, kind: row.status })),
    ...withMessage.map((row) => ({ id: row.id, kind: 'message', author: row.poster_id, text: row.message })),
  ];
  await sql`
    insert into application_events (application_id, kind, author_id, text, created_at)
    select id, kind, author, text, ${tx.clock.now()}
    from json_to_recordset(${JSON.stringify(events)}::json) as given(id uuid, kind text, author uuid, text text)`.execute(
    tx.db,
  );

  const noticeOf = (row: Delivered) => ({
    recipientId: row.applicant_id,
    targetId: row.id,
    actorId: row.poster_id,
  });
  await notify(
    tx,
    'application_status',
    changed.map((row) => ({ ...noticeOf(row), detail: row.status })),
  );
  await notify(tx, 'application_message', withMessage.filter((row) => !row.is_news).map(noticeOf));
  refreshHiring(
    tx,
    rows.flatMap((row) => [row.applicant_id, row.poster_id]),
  );
}

/** Holds a decision on the chosen applications. Those withdrawn or gone since they were chosen are passed over. */
async function holdChosen(
  tx: Context,
  actor: Actor,
  jobId: string,
  applicationIds: string[],
  decision: Verdict & { id: string },
): Promise<void> {
  const job = await postedJob(tx, actor, jobId);
  await withinOpenings(tx, actor, job, async () => {
    const chosen: Predicate = sql`a.id = any(${applicationIds}::uuid[]) and ${canSeeApplication(actor, 'a')}`;
    if ((await hold(tx, job, chosen, decision)) > 0) return;
    const subject = applicationIds.length === 1 ? 'This application was' : 'These applications were';
    throw new Refusal('conflict', `${subject} withdrawn or removed`);
  });
}

/** The decision is stored before its Undo time starts, so closing the app cannot lose it. */
export async function decide(
  ctx: Context,
  actor: Actor,
  jobId: string,
  input: NewDecision,
): Promise<{ id: string }> {
  const id = await createOnce(
    ctx,
    { by: actor, route: `jobs/${jobId}/decisions`, input },
    async (tx, newId) => {
      await holdChosen(tx, actor, jobId, input.applicationIds, { ...input, id: newId });
      refreshHiring(tx, [actor.profileId]);
    },
  );
  return { id };
}

export function decideAtOnce(
  ctx: Context,
  actor: Actor,
  jobId: string,
  applicationId: string,
  verdict: Verdict,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await holdChosen(tx, actor, jobId, [applicationId], { ...verdict, id: randomUUID() });
    await deliver(tx, jobId, sql`held.application_id = ${applicationId}`);
  });
}

export function undoDecision(ctx: Context, actor: Actor, decisionId: string): Promise<void> {
  const tooLate = new Refusal('not_found', 'It is too late to undo this. You can still change the decision.');
  return inTransaction(ctx, async (tx) => {
    const held = await tx.db
      .selectFrom('held_decisions')
      .innerJoin('jobs', 'jobs.id', 'held_decisions.job_id')
      .select('job_id')
      .where('decision_id', '=', decisionId)
      .where('jobs.poster_id', '=', actor.profileId)
      .limit(1)
      .executeTakeFirst();
    if (!held) throw tooLate;

    await withinOpenings(tx, actor, await postedJob(tx, actor, held.job_id), async () => {
      const { rows } = await sql`
        with undone as (delete from held_decisions where decision_id = ${decisionId} returning application_id)
        update applications a set review_status = coalesce(
          (select status from held_decisions where application_id = a.id and decision_id <> ${decisionId}
            order by position desc limit 1),
          a.status)
        from undone where a.id = undone.application_id returning 1`.execute(tx.db);
      if (rows.length === 0) throw tooLate;
    });
    refreshHiring(tx, [actor.profileId]);
  });
}

/** Everyone gets an answer: also applicants whom the poster can no longer see, and those whose decision is held. */
export function finishHiring(
  ctx: Context,
  actor: Actor,
  jobId: string,
  message?: string | null,
): Promise<Job> {
  return inTransaction(ctx, async (tx) => {
    const job = await postedJob(tx, actor, jobId);
    await hold(tx, job, sql`a.review_status in ('submitted', 'shortlisted')`, {
      id: randomUUID(),
      status: 'rejected',
      message,
    });
    await deliver(tx, jobId, sql`true`);
    return closeJob(tx, actor, jobId);
  });
}
