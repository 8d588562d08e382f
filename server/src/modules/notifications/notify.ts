import { NOTIFICATION_TYPES, type NotificationType } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';

interface Notice {
  recipientId: string;
  targetId: string;
  /** Null for a reminder. */
  actorId: string | null;
  detail?: string;
}

export interface Written {
  id: string;
  recipient_id: string;
}

const REMEMBERED_ACTORS = 20;

/**
 * An `insert … returning id, recipient_id`, for use inside a larger statement; pass its rows to `announce`.
 * `notices` selects `recipient_id, target_id, actor_id, detail`, at most once for each recipient and target.
 * Nobody hears of their own account's doing, or of a kind that they turned off.
 */
export function notificationInsert(
  now: Date,
  type: NotificationType,
  notices: RawBuilder<unknown>,
): RawBuilder<Written> {
  // Liking again is no news, so toggling a heart cannot flood anyone.
  const isNews = type === 'like' ? sql`not earlier.actor_ids @> excluded.actor_ids` : sql`true`;
  return sql`
    insert into notifications as earlier (recipient_id, type, target_id, actor_ids, detail, created_at)
    select notice.recipient_id, ${sql.lit(type)}, notice.target_id, array_remove(array[notice.actor_id], null), notice.detail,
      ${now}::timestamptz
    from (${notices}) notice
    join profiles recipient on recipient.id = notice.recipient_id
    join accounts on accounts.id = recipient.account_id
    where ${sql.lit(NOTIFICATION_TYPES[type].category)} <> all(accounts.muted_notifications)
      and not exists (select from profiles own where own.id = notice.actor_id and own.account_id = accounts.id)
    order by notice.target_id, notice.recipient_id
    on conflict (target_id, recipient_id, type) do update set
      actor_ids = (excluded.actor_ids || array_remove(earlier.actor_ids, excluded.actor_ids[1]))[1:${sql.lit(REMEMBERED_ACTORS)}],
      count = case when earlier.read_at is null then earlier.count + 1 else 1 end,
      detail = excluded.detail, created_at = excluded.created_at, read_at = null
    where ${isNews}
    returning id, recipient_id`;
}

export function announce(ctx: Context, written: Written[]): void {
  for (const row of written)
    ctx.emit({ type: 'notification', recipientId: row.recipient_id, notificationId: row.id });
}

/** Like `notify`, for notices that a query selects, as `notificationInsert` describes. */
export async function notifySelected(
  tx: Context,
  type: NotificationType,
  notices: RawBuilder<unknown>,
): Promise<void> {
  announce(tx, (await notificationInsert(tx.clock.now(), type, notices).execute(tx.db)).rows);
}

/** Call it inside the transaction of its cause. */
export async function notify(tx: Context, type: NotificationType, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const source = sql`select distinct on ("recipientId", "targetId")
      "recipientId" as recipient_id, "targetId" as target_id, "actorId" as actor_id, detail
    from jsonb_to_recordset(${JSON.stringify(notices)}::jsonb) as given("recipientId" uuid, "targetId" uuid, "actorId" uuid, detail text)`;
  await notifySelected(tx, type, source);
}

/** Takes back a notification whose cause is gone, such as a withdrawn request. */
export async function retract(
  tx: Context,
  type: NotificationType,
  { recipientId, targetId }: Omit<Notice, 'actorId'>,
): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ target_id: targetId, recipient_id: recipientId, type }))
    .execute();
  tx.emit({ type: 'changed', profileId: recipientId, topics: ['notifications'] });
}

/** Marks what a profile was told about a thing as read, once they have opened the thing itself. */
export async function markTargetRead(ctx: Context, recipientId: string, targetId: string): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('notifications')
    .set({ read_at: ctx.clock.now() })
    .where((eb) => eb.and({ target_id: targetId, recipient_id: recipientId }))
    .where('read_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) ctx.emit({ type: 'changed', profileId: recipientId, topics: ['notifications'] });
}
