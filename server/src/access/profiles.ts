import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../actor.ts';

export type Predicate = RawBuilder<SqlBool>;

/** An actor, or columns that name one, to check many readers in one statement. */
export type Reader = Record<keyof Actor, string | RawBuilder<unknown>>;

/** The profile is neither being deleted nor suspended. `idColumn` holds a profile's id. */
export function profileIsLive(idColumn: string): Predicate {
  return sql`not exists (select from profiles gone where gone.id = ${sql.ref(idColumn)} and gone.hidden_at is not null)`;
}

/** The actor's account has not reported or dismissed the thing whose id is in `idColumn`. */
export function notHiddenBy(actor: Actor, idColumn: string): Predicate {
  return sql`${sql.ref(idColumn)} not in (select target_id from hidden_items where account_id = ${actor.accountId})`;
}

/** The actor may see, and so contact, the profile whose id is in `idColumn`. */
export function canSeeProfile(actor: Reader, idColumn: string): Predicate {
  return sql`(${sql.ref(idColumn)} not in (
      select blocker_id from blocks where blocked_account_id = ${actor.accountId}
      union all select blocked_id from blocks where blocker_id = ${actor.profileId}
      union all select target_id from hidden_items where account_id = ${actor.accountId}
    ) and ${profileIsLive(idColumn)})`;
}

/** A subquery of the ids of all profiles of the actor's account. */
export function ownProfileIds(actor: Pick<Actor, 'accountId'>): RawBuilder<string> {
  return sql`(select id from profiles own where own.account_id = ${actor.accountId})`;
}

/** A subquery of the ids of a profile's accepted connections. */
export function connectionIds(profileId: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`(select addressee_id as id from connections where requester_id = ${profileId} and status = 'accepted'
    union all select requester_id from connections where addressee_id = ${profileId} and status = 'accepted')`;
}

/** The profile does not hide itself from the actor, who may block or report it even after hiding it themselves. */
export function canNameProfile(actor: Actor, idColumn: string): Predicate {
  return sql`(${sql.ref(idColumn)} not in (select blocker_id from blocks where blocked_account_id = ${actor.accountId})
    and ${profileIsLive(idColumn)})`;
}
