import {
  NOTIFICATION_TYPES,
  type Notification,
  type NotificationTarget,
  type NotificationType,
  type Page,
  type PageQuery,
} from '@creative-network/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { canSeeApplication } from '../../access/applications.ts';
import { canSeeConversation } from '../../access/chat.ts';
import { canSeeJob } from '../../access/jobs.ts';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import type { NotificationTables } from './tables.ts';

type Row = Selectable<NotificationTables['notifications']> & {
  actor: CardRow | null;
  subject: string;
  shown_count: number;
};

/** Counting stops here: a badge shows "99+". */
const MAX_UNREAD = 100;

/** What each kind of target is called ('' if nothing), or null where the reader may not see it. */
function subjectOf(reader: Actor): RawBuilder<string | null> {
  const subjects: Record<NotificationTarget, RawBuilder<unknown>> = {
    profile: sql`select '' where ${canSeeProfile(reader, 'n.target_id')}`,
    post: sql`select case when length(posts.text) > 80 then left(posts.text, 79) || '…' else posts.text end from posts where id = n.target_id and ${canSeePost(reader, 'posts')}`,
    job: sql`select title from jobs where id = n.target_id and ${canSeeJob(reader, 'jobs')}`,
    application: sql`select jobs.title from applications join jobs on jobs.id = applications.job_id
      where applications.id = n.target_id and ${canSeeApplication(reader, 'applications')}`,
    group: sql`select name from groups where id = n.target_id`,
    conversation: sql`select coalesce(groups.name, '') from conversations left join groups on groups.id = conversations.group_id
      where conversations.id = n.target_id and ${canSeeConversation(reader, 'conversations')}`,
  };
  const branches = Object.entries(subjects).map(([target, subject]) => {
    const types = (Object.keys(NOTIFICATION_TYPES) as NotificationType[]).filter(
      (type) => NOTIFICATION_TYPES[type].target === target,
    );
    return sql`when n.type in (${sql.join(types.map((type) => sql.lit(type)))}) then (${subject})`;
  });
  return sql`case ${sql.join(branches, sql` `)} end`;
}

/** `from … where …` over the reader's notifications whose target, and one of whose actors, they can still see. */
function visibleTo(reader: Actor): RawBuilder<unknown> {
  return sql`from notifications n
    cross join lateral (select ${subjectOf(reader)} as subject offset 0) target
    left join lateral (
      select actor.id from unnest(n.actor_ids) with ordinality actor(id, recency)
      where ${canSeeProfile(reader, 'actor.id')}
        and (n.type <> 'like' or exists (select from likes where post_id = n.target_id and profile_id = actor.id))
        and (n.type <> 'comment' or exists (select from comments
          where post_id = n.target_id and author_id = actor.id and deleted_at is null))
      order by recency limit 1
    ) latest on true
    where n.recipient_id = ${reader.profileId} and target.subject is not null
      and (latest.id is not null or n.actor_ids = '{}')`;
}

async function selectRows(ctx: Context, reader: Actor, filter: Predicate, query: PageQuery): Promise<Row[]> {
  const keyset = byTime(query, 'n.created_at', 'n.id');
  const { rows } = await sql<Row>`
    select n.*, target.subject, ${cardOf('latest.id')} as actor,
      case when n.type = 'like' then (select like_count from posts where id = n.target_id) else n.count end as shown_count
    ${visibleTo(reader)} and ${filter} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return rows;
}

function toNotification(ctx: Context, row: Row): Notification {
  const actor = row.actor && toCard(ctx, row.actor);
  return {
    id: row.id,
    recipientId: row.recipient_id,
    type: row.type,
    actorId: actor?.id ?? null,
    actor,
    targetId: row.target_id,
    subject: row.subject || null,
    detail: row.detail,
    count: row.shown_count,
    readAt: row.read_at?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
  };
}

export async function listNotifications(
  ctx: Context,
  actor: Actor,
  query: PageQuery & { show: 'all' | 'unread' },
): Promise<Page<Notification>> {
  const rows = await selectRows(
    ctx,
    actor,
    query.show === 'unread' ? sql`n.read_at is null` : sql`true`,
    query,
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => toNotification(ctx, row),
  );
}

export async function findNotification(
  ctx: Context,
  actor: Actor,
  id: string,
): Promise<Notification | undefined> {
  const [row] = await selectRows(ctx, actor, sql`n.id = ${id}`, { limit: 1 });
  return row && toNotification(ctx, row);
}

export async function countUnreadNotifications(ctx: Context, actor: Actor): Promise<number> {
  const { rows } =
    await sql`select 1 ${visibleTo(actor)} and n.read_at is null limit ${sql.lit(MAX_UNREAD)}`.execute(
      ctx.db,
    );
  return rows.length;
}

/** Marks one of the actor's notifications read, or all of them. */
export async function markRead(ctx: Context, actor: Actor, id?: string): Promise<void> {
  await ctx.db
    .updateTable('notifications')
    .set({ read_at: ctx.clock.now() })
    .where((eb) => eb.and({ recipient_id: actor.profileId, id }))
    .where('read_at', 'is', null)
    .execute();
  ctx.emit({ type: 'changed', profileId: actor.profileId, topics: ['notifications'] });
}
