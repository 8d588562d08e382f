import { createHash, randomUUID } from 'node:crypto';
import { inTransaction, type Context } from './context.ts';
import { Refusal } from './errors.ts';

interface CreateRequest {
  by: { accountId: string; profileId?: string };
  /** The route, with any ids from its path. */
  route: string;
  input: { clientId?: string | undefined };
}

/**
 * Runs `create` in a transaction, at most once for each `clientId`, and returns the id of what it made.
 * `create` is handed a new id, and returns another only if it reused an existing row.
 */
export function createOnce(
  ctx: Context,
  { by, route, input }: CreateRequest,
  create: (tx: Context, newId: string) => Promise<string | void>,
): Promise<string> {
  const newId = randomUUID();
  return inTransaction(ctx, async (tx) => {
    if (!input.clientId) return (await create(tx, newId)) ?? newId;

    const key = {
      account_id: by.accountId,
      owner_id: by.profileId ?? by.accountId,
      route,
      client_id: input.clientId,
    };
    const bodyHash = createHash('sha256').update(JSON.stringify(input)).digest();
    // A racing repeat waits here for the first request to commit, then gets its row.
    const first = await tx.db
      .insertInto('client_requests')
      .values({ ...key, body_hash: bodyHash, result_id: newId })
      .onConflict((conflict) => conflict.constraint('client_requests_pkey').doUpdateSet({ route }))
      .returning(['body_hash', 'result_id'])
      .executeTakeFirstOrThrow();

    if (first.result_id !== newId) {
      if (bodyHash.equals(first.body_hash)) return first.result_id;
      throw new Refusal('already_created', 'An earlier version of this was already saved', {
        existingId: first.result_id,
      });
    }

    const id = (await create(tx, newId)) ?? newId;
    if (id !== newId) {
      await tx.db
        .updateTable('client_requests')
        .set({ result_id: id })
        .where((eb) => eb.and(key))
        .execute();
    }
    return id;
  });
}
