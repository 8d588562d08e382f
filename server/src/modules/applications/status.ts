import type { Application, StatusChange } from '@creative-network/contract';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import { notify } from '../notifications/notify.ts';
import { decideAtOnce } from './decisions.ts';
import { refreshHiring } from './job.ts';
import { recordStep } from './timeline.ts';
import { getApplication, lockApplication } from './view.ts';

function withdraw(ctx: Context, actor: Actor, { id, jobId }: Application): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    // Waits for a decision on this job that is being made or told.
    const job =
      jobId &&
      (await tx.db
        .selectFrom('jobs')
        .select(['id', 'poster_id'])
        .where('id', '=', jobId)
        .forShare()
        .executeTakeFirst());
    const { status } = await lockApplication(tx, actor, id);
    if (status === 'withdrawn') return;
    if (status === 'rejected') throw new Refusal('conflict', 'This application already has its answer');

    await tx.db.deleteFrom('held_decisions').where('application_id', '=', id).execute();
    await tx.db
      .updateTable('applications')
      .set({ status: 'withdrawn', review_status: 'withdrawn', search: '' })
      .where('id', '=', id)
      .execute();
    await recordStep(tx, id, 'withdrawn');
    if (job)
      await notify(tx, 'application_withdrawn', [
        { recipientId: job.poster_id, targetId: job.id, actorId: actor.profileId },
      ]);
    refreshHiring(tx, [actor.profileId, job ? job.poster_id : null]);
  });
}

/** The applicant can withdraw, and the poster can decide. Either takes effect at once. */
export async function setApplicationStatus(
  ctx: Context,
  actor: Actor,
  id: string,
  { status, message }: StatusChange,
): Promise<Application> {
  const application = await getApplication(ctx, actor, id);
  if (status === 'withdrawn') {
    if (application.side !== 'applicant') throw new Refusal('forbidden', 'Only the applicant can withdraw');
    await withdraw(ctx, actor, application);
  } else {
    if (application.side !== 'poster') throw new Refusal('forbidden', "Only the job's poster can decide");
    await decideAtOnce(ctx, actor, found(application.jobId, 'job'), id, { status, message });
  }
  return getApplication(ctx, actor, id);
}
