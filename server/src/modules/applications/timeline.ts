import type {
  Application,
  NewTimelineMessage,
  Page,
  PageQuery,
  TimelineEvent,
} from '@creative-network/contract';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found, notFound, Refusal } from '../../errors.ts';
import { decodeCursor, toPage } from '../../paging.ts';
import { markTargetRead, notify } from '../notifications/notify.ts';
import { refreshHiring } from './job.ts';
import type { ApplicationTables } from './tables.ts';
import { getApplication, lockApplication } from './view.ts';

const timelineCursor = z.tuple([z.int()]);

function toEvent(row: Selectable<ApplicationTables['application_events']>): TimelineEvent {
  return {
    id: row.id,
    kind: row.kind,
    authorId: row.author_id,
    text: row.text,
    createdAt: row.created_at.toISOString(),
  };
}

export async function recordStep(
  tx: Context,
  applicationId: string,
  kind: 'applied' | 'viewed' | 'withdrawn',
): Promise<void> {
  await tx.db
    .insertInto('application_events')
    .values({ application_id: applicationId, kind, created_at: tx.clock.now() })
    .execute();
}

export async function listTimeline(
  ctx: Context,
  actor: Actor,
  applicationId: string,
  query: PageQuery,
): Promise<Page<TimelineEvent>> {
  await getApplication(ctx, actor, applicationId);
  const [before] = decodeCursor(query.cursor, timelineCursor) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await ctx.db
    .selectFrom('application_events')
    .selectAll()
    .where('application_id', '=', applicationId)
    .where('position', '<', before)
    .where((eb) => eb.or([eb('author_id', 'is', null), canSeeProfile(actor, 'application_events.author_id')]))
    .orderBy('position', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => [row.position], toEvent);
}

/** Whom a message would reach. */
function otherParty({ job, side, status, canMessage, applicantId }: Application): string {
  if (!job) throw notFound('job');
  if (status === 'withdrawn') throw new Refusal('conflict', 'This application was withdrawn');
  if (!canMessage) throw new Refusal('forbidden', 'You can reply once the poster has written to you');
  return side === 'poster' ? applicantId : job.poster.id;
}

export async function writeOnTimeline(
  ctx: Context,
  actor: Actor,
  applicationId: string,
  input: NewTimelineMessage,
): Promise<TimelineEvent> {
  const route = `applications/${applicationId}/messages`;
  const id = await createOnce(ctx, { by: actor, route, input }, async (tx, newId) => {
    const application = await lockApplication(tx, actor, applicationId);
    const recipientId = otherParty(application);
    await tx.db
      .insertInto('application_events')
      .values({
        id: newId,
        application_id: applicationId,
        kind: 'message',
        author_id: actor.profileId,
        text: input.text,
        created_at: tx.clock.now(),
      })
      .execute();
    await tx.db
      .updateTable('applications')
      .set(
        application.side === 'poster'
          ? { poster_wrote: true, unread_by_applicant: true }
          : { unread_by_poster: true },
      )
      .where('id', '=', applicationId)
      .execute();
    await notify(tx, 'application_message', [
      { recipientId, targetId: applicationId, actorId: actor.profileId },
    ]);
    refreshHiring(tx, [recipientId, actor.profileId]);
  });
  const row = await ctx.db
    .selectFrom('application_events')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return toEvent(found(row, 'message'));
}

/** The poster's first look is a step on the timeline, unless the applicant has heard more than that already. */
async function markSeen(tx: Context, actor: Actor, { id, applicantId }: Application): Promise<void> {
  const { status } = await tx.db
    .updateTable('applications')
    .set({ seen_at: tx.clock.now() })
    .where('id', '=', id)
    .returning('status')
    .executeTakeFirstOrThrow();
  if (status === 'submitted') {
    await recordStep(tx, id, 'viewed');
    await notify(tx, 'application_viewed', [
      { recipientId: applicantId, targetId: id, actorId: actor.profileId },
    ]);
  }
  refreshHiring(tx, [applicantId, actor.profileId]);
}

export function viewApplication(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const application = await lockApplication(tx, actor, id);
    const isPoster = application.side === 'poster';
    if (isPoster && !application.viewedAt && application.status !== 'withdrawn')
      await markSeen(tx, actor, application);
    if (application.hasNewMessage) {
      await tx.db
        .updateTable('applications')
        .set(isPoster ? { unread_by_poster: false } : { unread_by_applicant: false })
        .where('id', '=', id)
        .execute();
      refreshHiring(tx, [actor.profileId]);
    }
    await markTargetRead(tx, actor.profileId, id);
    if (isPoster && application.jobId) await markTargetRead(tx, actor.profileId, application.jobId);
  });
}
