import type { FoundWork, Page, WorkQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage, type TimeKeyset } from '../../paging.ts';
import { opaque } from '../../platform/database/opaque.ts';
import { termsOfEachWord } from '../../platform/text-search.ts';
import { tagTerms } from '../posts/search-terms.ts';
import { postOf, toPost, type PostRow } from '../posts/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import {
  portfolioProjectRow,
  toPortfolioProject,
  type PortfolioProjectRow,
} from '../profiles/section-views.ts';
import { creatorMatches, madeBy } from './creator-filter.ts';
import { isWanted, newestMatches, type Wanted } from './newest-matches.ts';

type Row = { id: string; created_at: Date } & (
  { type: 'post'; work: PostRow } | { type: 'project'; work: [PortfolioProjectRow, CardRow] }
);

/** A place with at most this many creators is searched creator by creator, however common the words are. */
const FEW_CREATORS = sql.lit(200);

/** Null if the words or the tag are only punctuation, which matches nothing. */
function termsOf({ q, tag }: WorkQuery): string[] | null {
  const typed = [];
  if (q) typed.push(termsOfEachWord(q));
  if (tag) typed.push(tagTerms(tag.startsWith('#') ? tag : `#${tag}`).slice(0, 1));
  return typed.every((terms) => terms.length > 0) ? typed.flat() : null;
}

/** Reads the creators of the query's place from `locals`. */
function pageOf(
  wanted: Wanted,
  creatorColumn: string,
  query: WorkQuery,
  keyset: TimeKeyset,
): RawBuilder<unknown> {
  const newest = (
    narrowed: Predicate,
  ): RawBuilder<unknown> => sql`(select hit.id, hit.created_at from ${sql.table(wanted.table)} hit
    where ${narrowed} and ${keyset.after} and ${isWanted(wanted)} order by ${keyset.order} limit ${keyset.limit})`;
  const anywhere = wanted.terms.length > 0 ? newestMatches(wanted, keyset) : newest(sql`true`);
  if (!query.location) return anywhere;

  const hasFewCreators = sql`(select count(*) from locals) <= ${FEW_CREATORS}`;
  return sql`((select hit.* from locals, lateral ${newest(sql`${sql.ref(creatorColumn)} = locals.id`)} hit
      where ${hasFewCreators} order by ${keyset.order} limit ${keyset.limit})
    union all select * from ${anywhere} hit where not ${hasFewCreators})`;
}

export async function searchWork(ctx: Context, actor: Actor, query: WorkQuery): Promise<Page<FoundWork>> {
  const { discipline, ...creator } = query;
  const keyset = byTime(query, 'hit.created_at', 'hit.id');
  const terms = termsOf(query);
  if (!terms) return { items: [], nextCursor: null };

  const inDiscipline = sql<boolean>`hit.discipline = ${opaque(discipline, 'text')}`;
  const posts: Wanted = {
    table: 'posts',
    column: 'search',
    terms,
    allowed: sql`hit.shared_post_id is null and ${madeBy(creator, 'hit.author_id')} and ${canSeePost(actor, 'hit')}`,
    ...(discipline && { indexed: inDiscipline, shelf: inDiscipline }),
  };
  const projects: Wanted = {
    table: 'portfolio_projects',
    column: 'search',
    terms,
    // None that is older than a full page of posts can be shown.
    since: sql`(select case count(*) when ${keyset.limit} then min(created_at) else '-infinity' end from found_posts)`,
    // A project has no discipline of its own, so it counts under each of its creator's.
    allowed: sql`${madeBy(query, 'hit.profile_id')} and ${canSeeProfile(actor, 'hit.profile_id')}`,
  };

  const { rows } = await sql<Row>`
    with locals as materialized (select id from profiles where ${creatorMatches(creator, 'profiles')} limit ${FEW_CREATORS} + 1),
    found_posts as materialized ${pageOf(posts, 'hit.author_id', query, keyset)}
    select hit.*, case hit.type when 'post' then ${postOf(actor, 'hit.id')} else (
      select json_build_array(${portfolioProjectRow('project')}, ${cardOf('project.profile_id')})
      from portfolio_projects project where project.id = hit.id) end as work
    from (
      select * from (
        select 'post' as type, * from found_posts
        union all select 'project', * from ${pageOf(projects, 'hit.profile_id', query, keyset)} hit
      ) hit order by ${keyset.order} limit ${keyset.limit}
    ) hit order by ${keyset.order}`.execute(ctx.db);

  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    ({ type, work }): FoundWork =>
      type === 'post'
        ? { type, ...toPost(ctx, actor, work) }
        : { type, profile: toCard(ctx, work[1]), ...toPortfolioProject(ctx, work[0]) },
  );
}
