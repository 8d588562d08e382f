import { isDeepStrictEqual } from 'node:util';
import {
  JOB_LIMITS,
  tidyFilter,
  type JobFilter,
  type NewSavedSearch,
  type Page,
  type PageQuery,
  type SavedSearch,
} from '@creative-network/contract';
import { sql } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found, Refusal } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { notifySelected } from '../notifications/notify.ts';
import { lockProfile } from '../profiles/lookup.ts';
import { criteriaOf, meetsSavedSearch } from './filter.ts';

interface Row {
  id: string;
  filter: JobFilter;
  created_at: Date;
}

const COLUMNS = ['id', 'filter', 'created_at'] as const;

function toSavedSearch(row: Row): SavedSearch {
  return { id: row.id, filter: tidyFilter(row.filter), createdAt: row.created_at.toISOString() };
}

export async function listSavedSearches(
  ctx: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<SavedSearch>> {
  const keyset = byTime(query, 'created_at', 'id');
  const rows = await ctx.db
    .selectFrom('saved_searches')
    .select(COLUMNS)
    .where('profile_id', '=', actor.profileId)
    .where(keyset.after)
    .orderBy(keyset.order)
    .limit(keyset.limit)
    .execute();
  return toPage(rows, query.limit, (row) => [row.created_at, row.id], toSavedSearch);
}

/** Saving a search that is already saved returns that one. */
export async function createSavedSearch(
  ctx: Context,
  actor: Actor,
  input: NewSavedSearch,
): Promise<SavedSearch> {
  const filter = tidyFilter(input.filter);
  const searchId = await createOnce(ctx, { by: actor, route: 'saved-searches', input }, async (tx, id) => {
    // The lock keeps two racing saves from passing the limit or making twins.
    await lockProfile(tx, actor.profileId);
    const earlier = await tx.db
      .selectFrom('saved_searches')
      .select(COLUMNS)
      .where('profile_id', '=', actor.profileId)
      .execute();
    const twin = earlier.find((search) => isDeepStrictEqual(search.filter, filter));
    if (twin) return twin.id;
    if (earlier.length >= JOB_LIMITS.savedSearches) {
      throw new Refusal(
        'limit_reached',
        `You can save ${JOB_LIMITS.savedSearches} searches. Delete one first`,
      );
    }
    await tx.db
      .insertInto('saved_searches')
      .values({
        ...criteriaOf(filter),
        id,
        profile_id: actor.profileId,
        filter: JSON.stringify(filter),
        created_at: tx.clock.now(),
      })
      .execute();
    return id;
  });
  const row = await ctx.db
    .selectFrom('saved_searches')
    .select(COLUMNS)
    .where('id', '=', searchId)
    .executeTakeFirst();
  return toSavedSearch(found(row, 'search'));
}

export async function deleteSavedSearch(ctx: Context, actor: Actor, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('saved_searches')
    .where('id', '=', id)
    .where('profile_id', '=', actor.profileId)
    .execute();
}

/** Tells everyone whose saved search finds one of these new jobs, once for each job. Drafts find nobody. */
export async function alertSavedSearches(tx: Context, jobIds: string[]): Promise<void> {
  const notices = sql`select distinct wanted.profile_id as recipient_id, job.id as target_id, job.poster_id as actor_id, null::text as detail
    from jobs job join saved_searches wanted on ${meetsSavedSearch()}
    where job.id = any(${jobIds}::uuid[]) and job.status = 'open'`;
  await notifySelected(tx, 'job_match', notices);
}
