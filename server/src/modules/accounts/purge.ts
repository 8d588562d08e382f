import { sql } from 'kysely';
import { ownProfileIds } from '../../access/profiles.ts';
import { inTransaction, type Context } from '../../context.ts';
import { drain } from '../../tasks/drain.ts';
import type { Task } from '../../tasks/task.ts';
import { graceCutoff } from './sessions.ts';

const BATCH = 500;

/** What an account can have by the thousand goes in short steps, which hold nobody else up. */
const BULKY = { likes: 'profile_id', comments: 'author_id', messages: 'sender_id', posts: 'author_id' };

async function deleteInBatches(
  ctx: Context,
  accountId: string,
  table: string,
  ownerColumn: string,
): Promise<void> {
  const batch = sql`delete from ${sql.table(table)} where ctid = any(array(
    select ctid from ${sql.table(table)} where ${sql.ref(ownerColumn)} in ${ownProfileIds({ accountId })} limit ${sql.lit(BATCH)}))`;
  await drain(BATCH, async () => Number((await batch.execute(ctx.db)).numAffectedRows));
}

/** Foreign keys and triggers remove the rest, and queue the account's files for the sweep of uploads. */
function deleteAccountRow(ctx: Context, accountId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const profileIds = sql`array${ownProfileIds({ accountId })}`;
    await sql`delete from notifications where actor_ids <> '{}' and actor_ids <@ ${profileIds}`.execute(
      tx.db,
    );
    await sql`update notifications
      set actor_ids = array(select actor from unnest(actor_ids) actor where actor <> all(${profileIds}))
      where actor_ids && ${profileIds}`.execute(tx.db);

    await tx.db.deleteFrom('accounts').where('id', '=', accountId).execute();

    await sql`delete from conversations where kind = 'direct' and first_id is null and second_id is null`.execute(
      tx.db,
    );
    await sql`delete from groups where created_by_id is null
      and not exists (select from group_members where group_id = groups.id and status = 'active')
      and not exists (select from posts where group_id = groups.id and deleted_at is null)
      and not exists (select from conversations join messages on conversation_id = conversations.id where group_id = groups.id)`.execute(
      tx.db,
    );
  });
}

/** The account's row goes last, so an interrupted purge is found again and resumed. */
export const purgeDeletedAccounts: Task = {
  name: 'purge-deleted-accounts',
  everySeconds: 600,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('accounts')
      .select('id')
      .where('deleted_at', '<=', graceCutoff(ctx))
      .execute();
    for (const { id } of due) {
      for (const [table, ownerColumn] of Object.entries(BULKY))
        await deleteInBatches(ctx, id, table, ownerColumn);
      await deleteAccountRow(ctx, id);
    }
  },
};
