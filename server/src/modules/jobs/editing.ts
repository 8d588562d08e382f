import { jobInput, payKind, type Job, type JobEdit, type JobInput } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { fieldRefusal } from '../../errors.ts';
import { invalidInput } from '../../http/validation.ts';
import { countHires, forgetLapse } from '../applications/job.ts';
import { notifySelected } from '../notifications/notify.ts';
import { getJob } from './detail.ts';
import { lockOwn, posterOf, type Poster } from './poster.ts';
import { columnsOf, inputOf, refusePassedDeadline, setReferences, type JobRow } from './store.ts';

/** What applicants are told has changed: "pay", "dates", "pay and dates", or '' for nothing. */
function newsOf(before: JobInput, after: JobInput): string {
  const differs = (...fields: (keyof JobInput)[]): boolean =>
    fields.some((field) => before[field] !== after[field]);
  const pay =
    differs('budgetMin', 'budgetMax') || (payKind(after) === 'paid' && differs('currency', 'budgetPeriod'));
  return [pay && 'pay', differs('deadline', 'startsOn', 'endsOn') && 'dates'].filter(Boolean).join(' and ');
}

async function tellApplicants(tx: Context, job: JobRow, news: string): Promise<void> {
  const notices = sql`select applicant_id as recipient_id, job_id as target_id, ${job.poster_id}::uuid as actor_id, ${news}::text as detail
    from applications where job_id = ${job.id} and status in ('submitted', 'shortlisted', 'hired')`;
  await notifySelected(tx, 'job_changed', notices);
}

async function refuseFewerOpeningsThanHires(
  tx: Context,
  poster: Poster,
  jobId: string,
  openings: number,
): Promise<void> {
  const hires = await countHires(tx, poster, jobId);
  if (hires > openings) throw fieldRefusal('openings', `You have already hired ${hires} people for this job`);
}

/** Lays an edit over a locked job, checks the result as a whole, and tells its applicants what matters to them. */
export async function applyEdit(tx: Context, poster: Poster, job: JobRow, edit: JobEdit): Promise<void> {
  const before = inputOf(job);
  // The zone belongs to the deadline: editing something else while abroad must not move the closing time.
  const keepsDeadline = edit.deadline === job.deadline && job.deadline !== null;
  const merged = jobInput.safeParse({
    ...before,
    ...edit,
    ...(keepsDeadline && { timeZone: job.time_zone }),
  });
  if (!merged.success) throw invalidInput(merged.error);
  const after = merged.data;

  const project = job.project_id
    ? await tx.db.selectFrom('projects').select('title').where('id', '=', job.project_id).executeTakeFirst()
    : undefined;
  const columns = columnsOf(after, poster, project?.title, job.questions);
  if (columns.closes_at?.getTime() !== job.closes_at?.getTime()) refusePassedDeadline(tx, columns.closes_at);
  if (edit.openings && edit.openings < job.openings)
    await refuseFewerOpeningsThanHires(tx, poster, job.id, edit.openings);

  await tx.db.updateTable('jobs').set(columns).where('id', '=', job.id).execute();
  await setReferences(tx, poster, job.id, edit.referenceMediaIds);
  const news = newsOf(before, after);
  if (news) await tellApplicants(tx, job, news);
}

export async function editJob(ctx: Context, actor: Actor, id: string, edit: JobEdit): Promise<Job> {
  await inTransaction(ctx, async (tx) => {
    await applyEdit(tx, await posterOf(tx, actor), await lockOwn(tx, actor, 'jobs', id), edit);
    // A later deadline reopens a job that had only run out.
    await forgetLapse(tx, id);
  });
  return getJob(ctx, actor, id);
}
