import type { PeopleQuery } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import { matchesSearch } from '../../platform/text-search.ts';

type CreatorFilter = Pick<PeopleQuery, 'discipline' | 'location' | 'available'>;

/** The `profiles` row named `alias` passes the filters. */
export function creatorMatches({ discipline, location, available }: CreatorFilter, alias: string): Predicate {
  const creator = sql.table(alias);
  return sql`(${matchesSearch(`${alias}.place`, location)}
    ${discipline ? sql`and ${creator}.disciplines @> array[${discipline}::text]` : sql``}
    ${available ? sql`and ${creator}.availability in ('freelance', 'full_time')` : sql``})`;
}

/** The profile whose id is in `idColumn` passes the filters. A scalar subquery, so that it never becomes a join. */
export function madeBy(filter: CreatorFilter, idColumn: string): Predicate {
  if (!filter.discipline && !filter.location && !filter.available) return sql`true`;
  return sql`(select ${creatorMatches(filter, 'creator')} from profiles creator where creator.id = ${sql.ref(idColumn)})`;
}
