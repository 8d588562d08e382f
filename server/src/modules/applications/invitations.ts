import {
  HIRING_LIMITS,
  type InvitableJob,
  type Invitation,
  type NewInvitation,
  type Page,
  type PageQuery,
} from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeeJob, jobIsOpen } from '../../access/jobs.ts';
import { type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { takeTurn, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found, Refusal } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import { notify } from '../notifications/notify.ts';
import { visibleProfile } from '../profiles/lookup.ts';
import { jobBriefRow, jobClosed, postedJob, refreshHiring, toJobBrief, type JobBriefRow } from './job.ts';

async function requireInvitee(ctx: Context, actor: Actor, profileId: string): Promise<void> {
  if ((await visibleProfile(ctx, actor, profileId)).isOwn) {
    throw new Refusal('forbidden', 'You cannot invite one of your own profiles');
  }
}

async function invitationsLeft(ctx: Context, actor: Actor): Promise<number> {
  const { sent } = await ctx.db
    .selectFrom('job_invitations')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('account_id', '=', actor.accountId)
    .where('created_at', '>', fromNow(ctx.clock, -DAY))
    .executeTakeFirstOrThrow();
  return Math.max(HIRING_LIMITS.invitationsPerDay - sent, 0);
}

async function pageOfInvitations(
  ctx: Context,
  filter: Predicate,
  query: PageQuery,
): Promise<Page<Invitation>> {
  const keyset = byTime(query, 'i.created_at', 'i.id');
  const { rows } = await sql<{ id: string; invitee_id: string; created_at: Date; job: JobBriefRow }>`
    select i.id, i.invitee_id, i.created_at, ${jobBriefRow('jobs', ctx.clock.now())} as job
    from job_invitations i join jobs on jobs.id = i.job_id
    where ${filter} and ${keyset.after} order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => ({
      id: row.id,
      inviteeId: row.invitee_id,
      job: toJobBrief(ctx, row.job),
      createdAt: row.created_at.toISOString(),
    }),
  );
}

/** Inviting someone to the same job again returns the first invitation, and they hear nothing more. */
export async function inviteToApply(
  ctx: Context,
  actor: Actor,
  jobId: string,
  input: NewInvitation,
): Promise<Invitation> {
  const id = await createOnce(
    ctx,
    { by: actor, route: `jobs/${jobId}/invitations`, input },
    async (tx, newId) => {
      // An account's invitations take turns, so that several at once cannot pass the limit.
      await takeTurn(tx, `invitations ${actor.accountId}`);
      const job = await postedJob(tx, actor, jobId);
      await requireInvitee(tx, actor, input.profileId);
      if (!job.is_open) throw jobClosed();

      const key = { job_id: jobId, invitee_id: input.profileId };
      const earlier = await tx.db
        .selectFrom('job_invitations')
        .select('id')
        .where((eb) => eb.and(key))
        .executeTakeFirst();
      if (earlier) return earlier.id;
      if ((await invitationsLeft(tx, actor)) === 0) {
        throw new Refusal(
          'limit_reached',
          `You can send ${HIRING_LIMITS.invitationsPerDay} invitations a day. Try again tomorrow.`,
        );
      }

      await tx.db
        .insertInto('job_invitations')
        .values({ ...key, id: newId, account_id: actor.accountId, created_at: tx.clock.now() })
        .execute();
      await notify(tx, 'job_invite', [
        { recipientId: input.profileId, targetId: jobId, actorId: actor.profileId },
      ]);
      refreshHiring(tx, [input.profileId]);
      return newId;
    },
  );
  const { items } = await pageOfInvitations(ctx, sql`i.id = ${id}`, { limit: 1 });
  return found(items[0], 'invitation');
}

export function listJobInvitations(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Invitation>> {
  const unanswered: Predicate = sql`i.invitee_id = ${actor.profileId} and not i.dismissed
    and ${jobIsOpen('jobs', ctx.clock.now())} and ${canSeeJob(actor, 'jobs')}
    and not exists (select from applications where job_id = i.job_id and account_id = ${actor.accountId}
      and (status <> 'withdrawn' or created_at >= i.created_at))`;
  return pageOfInvitations(ctx, unanswered, query);
}

export async function dismissJobInvitation(ctx: Context, actor: Actor, id: string): Promise<void> {
  const dismissed = await ctx.db
    .updateTable('job_invitations')
    .set({ dismissed: true })
    .where((eb) => eb.and({ id, invitee_id: actor.profileId }))
    .returning('id')
    .executeTakeFirst();
  found(dismissed, 'invitation');
}

export async function listInvitableJobs(
  ctx: Context,
  actor: Actor,
  profileId: string,
  query: PageQuery,
): Promise<Page<InvitableJob> & { invitationsLeft: number }> {
  await requireInvitee(ctx, actor, profileId);
  const now = ctx.clock.now();
  const keyset = byTime(query, 'jobs.created_at', 'jobs.id');
  // "Applied" goes by profile: by account, it would tell which profiles belong together.
  const { rows } = await sql<{
    id: string;
    created_at: Date;
    job: JobBriefRow;
    state: InvitableJob['state'];
  }>`
    select jobs.id, jobs.created_at, ${jobBriefRow('jobs', now)} as job,
      case
        when jobs.id in (select job_id from applications where applicant_id = ${profileId} and status <> 'withdrawn') then 'applied'
        when jobs.id in (select job_id from job_invitations where invitee_id = ${profileId}) then 'invited'
        else 'invitable'
      end as state
    from jobs where poster_id = ${actor.profileId} and ${jobIsOpen('jobs', now)} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  const page = toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => ({ job: toJobBrief(ctx, row.job), state: row.state }),
  );
  return { ...page, invitationsLeft: await invitationsLeft(ctx, actor) };
}
