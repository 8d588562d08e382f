import type {
  ListedReport,
  NewReport,
  Page,
  PageQuery,
  Report,
  ReportTarget,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeJob } from '../../access/jobs.ts';
import { canSeePost } from '../../access/posts.ts';
import { canNameProfile, ownProfileIds } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found, Refusal } from '../../errors.ts';
import { pageOfCards } from '../profiles/card-page.ts';

interface Target {
  owner_id: string;
  excerpt: string;
}

const REPORT_COLUMNS = [
  'id',
  'target_kind as targetKind',
  'target_id as targetId',
  'reason',
  'note',
] as const;

const TARGETS: Record<ReportTarget, (actor: Actor, id: string) => RawBuilder<Target>> = {
  post: (actor, id) => sql`select author_id as owner_id, text as excerpt from posts
    where id = ${id} and ${canSeePost(actor, 'posts')}`,
  job: (actor, id) => sql`select poster_id as owner_id, title as excerpt from jobs
    where id = ${id} and ${canSeeJob(actor, 'jobs')}`,
  profile: (actor, id) => sql`select id as owner_id, concat_ws(' · ', display_name, headline, bio) as excerpt
    from profiles where id = ${id} and ${canNameProfile(actor, 'profiles.id')}`,
};

/** Hides someone else's post, profile or job from the actor's whole account. */
async function hide(tx: Context, actor: Actor, kind: ReportTarget, id: string): Promise<Target> {
  const { rows } = await sql<Target & { is_own: boolean }>`
    select target.*, owner_id in ${ownProfileIds(actor)} as is_own from (${TARGETS[kind](actor, id)}) target`.execute(
    tx.db,
  );
  const { is_own: isOwn, ...target } = found(rows[0], kind);
  if (isOwn) throw new Refusal('invalid', `This is your own ${kind}`);
  await tx.db
    .insertInto('hidden_items')
    .values({ account_id: actor.accountId, target_id: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tx.emit({ type: 'changed', profileId: actor.profileId, topics: ['notifications', 'chat'] });
  return target;
}

export async function createReport(ctx: Context, actor: Actor, input: NewReport): Promise<Report> {
  const key = { reporter_id: actor.profileId, target_id: input.targetId };
  const reportId = await createOnce(ctx, { by: actor, route: 'reports', input }, async (tx, id) => {
    // The first report hid its target, so a second could not find it.
    const earlier = await tx.db
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (earlier && input.targetKind !== 'profile') return earlier.id;

    const target = await hide(tx, actor, input.targetKind, input.targetId);
    const details = { ...target, reason: input.reason, note: input.note ?? null, created_at: tx.clock.now() };
    const saved = await tx.db
      .insertInto('reports')
      .values({ id, ...key, target_kind: input.targetKind, ...details })
      .onConflict((conflict) =>
        conflict.columns(['reporter_id', 'target_id']).doUpdateSet({ ...details, resolved_at: null }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return saved.id;
  });

  const stored = await ctx.db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'created_at'])
    .where('id', '=', reportId)
    .executeTakeFirst();
  const { created_at: createdAt, ...report } = found(stored, 'report');
  return { ...report, createdAt: createdAt.toISOString() };
}

export function listReports(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<ListedReport>> {
  const reports = ctx.db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'owner_id as profile_id', 'created_at as time', 'id as key'])
    .where('reporter_id', 'in', ownProfileIds(actor))
    .where(canNameProfile(actor, 'reports.owner_id'));
  return pageOfCards(ctx, query, reports, (owner, { id, targetKind, targetId, reason, note, time }) => ({
    id,
    targetKind,
    targetId,
    reason,
    note,
    owner,
    createdAt: time.toISOString(),
  }));
}

/** A thing is hidden from the whole account, so every report of it by the account's profiles goes. */
export async function withdrawReport(ctx: Context, actor: Actor, id: string): Promise<void> {
  await sql`with withdrawn as (
      delete from reports where reporter_id in ${ownProfileIds(actor)}
        and target_id = (select target_id from reports where id = ${id} and reporter_id in ${ownProfileIds(actor)})
      returning target_id)
    delete from hidden_items where account_id = ${actor.accountId} and target_id in (select target_id from withdrawn)`.execute(
    ctx.db,
  );
  ctx.emit({ type: 'changed', profileId: actor.profileId, topics: ['safety', 'notifications', 'chat'] });
}

export function hidePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const hidden = await tx.db
      .selectFrom('hidden_items')
      .select('target_id')
      .where((eb) => eb.and({ account_id: actor.accountId, target_id: postId }))
      .executeTakeFirst();
    if (!hidden) await hide(tx, actor, 'post', postId);
  });
}

/** What was reported stays hidden until the report is withdrawn. */
export async function unhidePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  await sql`delete from hidden_items where account_id = ${actor.accountId} and target_id = ${postId}
    and not exists (select from reports where reporter_id in ${ownProfileIds(actor)} and target_id = ${postId})`.execute(
    ctx.db,
  );
}
