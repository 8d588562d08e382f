import type { Job, JobEdit, NewJob } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { Refusal } from '../../errors.ts';
import { forgetLapse } from '../applications/job.ts';
import { getJob } from './detail.ts';
import { applyEdit } from './editing.ts';
import { lockOwn, posterOf } from './poster.ts';
import { alertSavedSearches } from './saved-searches.ts';
import { insertJob, refusePassedDeadline, type JobRow } from './store.ts';

export async function createJob(ctx: Context, actor: Actor, input: NewJob): Promise<Job> {
  const jobId = await createOnce(ctx, { by: actor, route: 'jobs', input }, async (tx, id) => {
    await insertJob(tx, await posterOf(tx, actor), input, { id, status: input.status });
    await alertSavedSearches(tx, [id]);
  });
  return getJob(ctx, actor, jobId);
}

/** Publishes a draft. A project's roles go out together, or not at all. */
export async function publishJob(ctx: Context, actor: Actor, id: string): Promise<Job> {
  await inTransaction(ctx, async (tx) => {
    const job = await lockOwn(tx, actor, 'jobs', id);
    const published = await tx.db
      .updateTable('jobs')
      .set({ status: 'open', created_at: tx.clock.now() })
      .where('status', '=', 'draft')
      .where((eb) => (job.project_id ? eb('project_id', '=', job.project_id) : eb('id', '=', id)))
      .returning(['id', 'closes_at'])
      .execute();
    for (const { closes_at } of published) refusePassedDeadline(tx, closes_at);
    await alertSavedSearches(
      tx,
      published.map((role) => role.id),
    );
  });
  return getJob(ctx, actor, id);
}

export function deleteDraftJob(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const job = await lockOwn(tx, actor, 'jobs', id);
    if (job.status !== 'draft')
      throw new Refusal('conflict', 'A published job cannot be deleted. Close it instead');
    await tx.db.deleteFrom('jobs').where('id', '=', id).execute();
    await sql`delete from projects where id = ${job.project_id}
      and not exists (select from jobs where project_id = projects.id)`.execute(tx.db);
  });
}

async function lockPublishedJob(tx: Context, actor: Actor, id: string): Promise<JobRow> {
  const job = await lockOwn(tx, actor, 'jobs', id);
  if (job.status === 'draft') throw new Refusal('conflict', 'This job is still a draft. Publish it first');
  return job;
}

/** Stops new applications. Closing twice, or after the deadline, keeps the earlier closing time. */
export function closeJob(ctx: Context, actor: Actor, id: string): Promise<Job> {
  return inTransaction(ctx, async (tx) => {
    const job = await lockPublishedJob(tx, actor, id);
    const closedAt = job.closed_at ?? new Date(Math.min(tx.clock.now().getTime(), job.open_until.getTime()));
    await tx.db
      .updateTable('jobs')
      .set({ status: 'closed', closed_at: closedAt })
      .where('id', '=', id)
      .execute();
    return getJob(tx, actor, id);
  });
}

export function reopenJob(
  ctx: Context,
  actor: Actor,
  id: string,
  edit: Pick<JobEdit, 'deadline' | 'timeZone'>,
): Promise<Job> {
  return inTransaction(ctx, async (tx) => {
    await applyEdit(tx, await posterOf(tx, actor), await lockPublishedJob(tx, actor, id), edit);
    const { closes_at } = await tx.db
      .updateTable('jobs')
      .set({ status: 'open', closed_at: null })
      .where('id', '=', id)
      .returning('closes_at')
      .executeTakeFirstOrThrow();
    refusePassedDeadline(tx, closes_at);
    await forgetLapse(tx, id);
    return getJob(tx, actor, id);
  });
}
