import { sql } from 'kysely';
import type { Actor } from '../actor.ts';
import { canSeeProfile, type Predicate } from './profiles.ts';

/** The actor sent the `applications` row named `alias`, or posted its job. */
export function canSeeApplication(actor: Actor, alias: string): Predicate {
  const application = sql.table(alias);
  return sql`(${application}.applicant_id = ${actor.profileId}
    or (${application}.poster_id = ${actor.profileId} and ${canSeeProfile(actor, `${alias}.applicant_id`)}))`;
}

/** The actor may also read its note, answers and files. Withdrawing takes those back from the poster. */
export function canReadApplication(actor: Actor, alias: string): Predicate {
  const application = sql.table(alias);
  return sql`(${canSeeApplication(actor, alias)}
    and (${application}.status <> 'withdrawn' or ${application}.applicant_id = ${actor.profileId}))`;
}
