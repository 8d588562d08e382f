import { errors, type Adapter, type AdapterPayload } from 'oidc-provider';
import type { Context } from '../context.ts';
import { fromNow } from '../platform/clock.ts';

/** Keeps the provider's state in the database, so that any server can take the next step of a sign-in. */
export function databaseAdapter(ctx: Context, model: string): Adapter {
  const nothing = async (): Promise<undefined> => undefined;
  return {
    async upsert(id, payload, expiresIn) {
      // The provider remembers nobody. Each sign-in asks for a password, so signing out of the app is complete.
      if (model === 'Session') return;
      const state = {
        payload: JSON.stringify(payload),
        grant_id: payload.grantId ?? null,
        expires_at: fromNow(ctx.clock, expiresIn * 1000),
      };
      await ctx.db
        .insertInto('sign_in_state')
        .values({ model, id, ...state })
        .onConflict((conflict) => conflict.columns(['model', 'id']).doUpdateSet(state))
        .execute();
    },
    async find(id) {
      if (!/^[\w-]+$/.test(id)) return undefined;
      const stored = await ctx.db
        .selectFrom('sign_in_state')
        .select(['payload', 'consumed'])
        .where((eb) => eb.and({ model, id }))
        .executeTakeFirst();
      return stored && { ...(JSON.parse(stored.payload) as AdapterPayload), consumed: stored.consumed };
    },
    async consume(id) {
      const { numUpdatedRows } = await ctx.db
        .updateTable('sign_in_state')
        .set({ consumed: true })
        .where((eb) => eb.and({ model, id, consumed: false }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw new errors.InvalidGrant('the code was already used');
    },
    async destroy(id) {
      await ctx.db
        .deleteFrom('sign_in_state')
        .where((eb) => eb.and({ model, id }))
        .execute();
    },
    async revokeByGrantId(grantId) {
      await ctx.db
        .deleteFrom('sign_in_state')
        .where((eb) => eb.and({ model, grant_id: grantId }))
        .execute();
    },
    findByUid: nothing,
    findByUserCode: nothing,
  };
}
