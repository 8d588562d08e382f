import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { closeAccount } from '../accounts/service.ts';

async function findAccountId(ctx: Context, handleOrEmail: string): Promise<string> {
  const name = handleOrEmail.trim().toLowerCase().replace(/^@/, '');
  const { rows } = await sql<{ id: string }>`
    select account_id as id from profiles where handle = ${name}
    union select id from accounts where lower(email) = ${name}`.execute(ctx.db);
  const [account, another] = rows;
  if (!account) throw new Refusal('not_found', `No account has the handle or email ${name}`);
  if (another)
    throw new Refusal('conflict', `Several accounts have the email ${name}. Give a handle instead.`);
  return account.id;
}

/** Its reports stay open, since its content comes back if the suspension is undone. */
export async function suspendAccount(ctx: Context, handleOrEmail: string): Promise<string> {
  await closeAccount(ctx, await findAccountId(ctx, handleOrEmail), 'suspended_at');
  return `Suspended the account of ${handleOrEmail}, with all its profiles`;
}

export function unsuspendAccount(ctx: Context, handleOrEmail: string): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    const accountId = await findAccountId(tx, handleOrEmail);
    const account = await tx.db
      .updateTable('accounts')
      .set({ suspended_at: null })
      .where('id', '=', accountId)
      .returning('deleted_at')
      .executeTakeFirstOrThrow();
    // An account that its owner deleted stays hidden.
    await tx.db
      .updateTable('profiles')
      .set({ hidden_at: account.deleted_at })
      .where('account_id', '=', accountId)
      .execute();
    return `${handleOrEmail} can sign in again`;
  });
}
