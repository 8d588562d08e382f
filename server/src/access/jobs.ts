import { sql } from 'kysely';
import type { Actor } from '../actor.ts';
import { canSeeProfile, notHiddenBy, type Predicate } from './profiles.ts';

/** The actor may see the `jobs` row named `alias`. A draft is its poster's alone. */
export function canSeeJob(actor: Actor, alias: string): Predicate {
  const job = sql.table(alias);
  return sql`((${job}.status <> 'draft' or ${job}.poster_id = ${actor.profileId})
    and ${notHiddenBy(actor, `${alias}.id`)}
    and ${canSeeProfile(actor, `${alias}.poster_id`)})`;
}

/** The actor may see the `projects` row named `alias`: their own, or one with a published role. */
export function canSeeProject(actor: Actor, alias: string): Predicate {
  const project = sql.table(alias);
  return sql`(${project}.poster_id = ${actor.profileId}
    or exists (select from jobs role where role.project_id = ${project}.id and ${canSeeJob(actor, 'role')}))`;
}

/** The `jobs` row named `alias` takes applications at `now`. */
export function jobIsOpen(alias: string, now: Date): Predicate {
  const job = sql.table(alias);
  return sql`(${job}.status = 'open' and (${job}.closes_at is null or ${job}.closes_at > ${now}))`;
}
