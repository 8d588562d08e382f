import type { FoundWork, Page, WorkQuery } from '@creative-network/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage, type TimeKeyset } from '../../paging.ts';
import { matchesSearch } from '../../platform/text-search.ts';
import { tagTerms } from '../posts/search-terms.ts';
import { postOf, toPost, type PostRow } from '../posts/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import {
  portfolioProjectRow,
  toPortfolioProject,
  type PortfolioProjectRow,
} from '../profiles/section-views.ts';
import { creatorMatches, madeBy, type CreatorFilter } from './creator-filter.ts';
import { newestMatches, type Wanted } from './newest-matches.ts';

type Row = { id: string; created_at: Date } & (
  { type: 'post'; work: PostRow } | { type: 'project'; work: [PortfolioProjectRow, CardRow] }
);

function hasTag(tag: string | undefined): Predicate {
  if (!tag) return sql`true`;
  const [term] = tagTerms(tag.startsWith('#') ? tag : `#${tag}`);
  return term ? sql`hit.search @@ ${term}::tsquery` : sql`false`;
}

/** A place with at most this many creators is searched creator by creator, however common the words are. */
const FEW_CREATORS = 200;

interface Source extends Wanted {
  creatorColumn: string;
  creator: CreatorFilter;
}

function pageOf(source: Source, query: WorkQuery, keyset: TimeKeyset): RawBuilder<unknown> {
  const { table, matches, creator, creatorColumn } = source;
  const allowed: Predicate = sql`${madeBy(creator, creatorColumn)} and ${source.allowed}`;
  const newest = (
    narrowed: Predicate,
  ): RawBuilder<unknown> => sql`(select hit.id, hit.created_at from ${sql.table(table)} hit
    where ${narrowed} and ${keyset.after} and (select ${matches} and ${allowed}) order by ${keyset.order} limit ${keyset.limit})`;
  const anywhere =
    query.q || query.tag ? newestMatches({ table, matches, allowed }, keyset) : newest(sql`true`);
  if (!creator.location) return anywhere;

  const few = sql.lit(FEW_CREATORS);
  return sql`(with locals as materialized (select id from profiles where ${creatorMatches(creator, 'profiles')} limit ${few} + 1)
    select hit.* from locals, lateral ${newest(sql`${sql.ref(creatorColumn)} = locals.id`)} hit
    where (select count(*) from locals) <= ${few}
    union all select * from ${anywhere} hit where (select count(*) from locals) > ${few})`;
}

export async function searchWork(ctx: Context, actor: Actor, query: WorkQuery): Promise<Page<FoundWork>> {
  const { discipline, ...otherFilters } = query;
  const keyset = byTime(query, 'hit.created_at', 'hit.id');
  const hasWords = sql<SqlBool>`${matchesSearch('hit.search', query.q)} and ${hasTag(query.tag)}`;
  const posts: Source = {
    table: 'posts',
    matches: discipline ? sql`hit.discipline = ${discipline} and ${hasWords}` : hasWords,
    allowed: sql`hit.shared_post_id is null and ${canSeePost(actor, 'hit')}`,
    creatorColumn: 'hit.author_id',
    creator: otherFilters,
  };
  // A project has no discipline of its own, so it counts under each of its creator's.
  const projects: Source = {
    table: 'portfolio_projects',
    matches: hasWords,
    allowed: canSeeProfile(actor, 'hit.profile_id'),
    creatorColumn: 'hit.profile_id',
    creator: query,
  };

  const { rows } = await sql<Row>`
    select hit.*, case hit.type when 'post' then ${postOf(actor, 'hit.id')} else (
      select json_build_array(${portfolioProjectRow('project')}, ${cardOf('project.profile_id')})
      from portfolio_projects project where project.id = hit.id) end as work
    from (
      select * from (
        select 'post' as type, * from ${pageOf(posts, query, keyset)} hit
        union all select 'project', * from ${pageOf(projects, query, keyset)} hit
      ) hit order by ${keyset.order} limit ${keyset.limit}
    ) hit order by ${keyset.order}`.execute(ctx.db);

  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    ({ type, work }): FoundWork =>
      type === 'post'
        ? { type, ...toPost(ctx, actor, work) }
        : { type, ...toPortfolioProject(ctx, work[0]), profile: toCard(ctx, work[1]) },
  );
}
