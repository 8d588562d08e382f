import type { Page, PageQuery, Post } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { joinedGroupIds } from '../../access/groups.ts';
import { canSeePost } from '../../access/posts.ts';
import { connectionIds, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { byTime, decodeCursor, timeAndId, toPage } from '../../paging.ts';
import { runCompiledOnce } from '../../platform/database/compile-once.ts';
import { visibleProfile } from '../profiles/lookup.ts';
import { groupAccess } from './service.ts';
import { postOf, postRow, toPost, type PostRow } from './view.ts';

/** How many of everyone's posts can be skimmed for the price of looking one author up. */
const SKIMMED_PER_AUTHOR = 10;
const MAX_SKIMMED = 3_000;

interface Row {
  post: PostRow;
}

type FeedValues = Actor & { beforeTime: string; beforeId: string };

function toPostPage(ctx: Context, reader: Actor, rows: Row[], limit: number): Page<Post> {
  const posts = rows.map(({ post }) => toPost(ctx, reader, post));
  return toPage(
    posts,
    limit,
    (post) => [new Date(post.createdAt), post.id],
    (post) => post,
  );
}

/**
 * With many connections a page is found soonest by skimming everyone's newest posts, and with few by asking each
 * author and group for theirs. The statement skims for as long as asking would take, and asks only if that fell short.
 * Asking reads little: one post each from the authors who posted last would fill a page, so nothing older is wanted.
 */
function feedStatement({ beforeTime, beforeId, ...actor }: FeedValues, size: number): RawBuilder<Row> {
  const { order, limit } = byTime({ limit: size }, 'p.created_at', 'p.id');
  const after = sql`(p.created_at, p.id) < (${beforeTime}::timestamptz, ${beforeId}::uuid)`;
  const newest = (source: Predicate, count = limit): RawBuilder<unknown> => sql`
    select p.id, p.created_at from posts p where ${source} and ${after} and ${canSeePost(actor, 'p')}
    order by ${order} limit ${count}`;

  return sql`
    with authors as materialized (select ${actor.profileId}::uuid as id union all ${connectionIds(actor.profileId)}),
    joined as materialized ${joinedGroupIds(actor)},
    skimmed as materialized (
      select p.id, p.created_at from (
        select p.id, p.created_at, p.author_id, p.group_id, p.is_private, p.deleted_at from posts p where ${after} order by ${order}
        limit (select least(count(*) * ${sql.lit(SKIMMED_PER_AUTHOR)}, ${sql.lit(MAX_SKIMMED)}) from authors)
      ) p
      where (p.author_id in (select id from authors) or p.group_id in (select group_id from joined)) and ${canSeePost(actor, 'p')}
      order by ${order} limit ${limit}
    ),
    posters as materialized (
      select authors.id, p.created_at as last_at from authors,
        lateral (select p.created_at from posts p where p.author_id = authors.id and ${after} order by ${order} limit 1) p
      order by last_at desc
    ),
    horizon as materialized (
      select case count(*) when ${limit} then min(created_at) else '-infinity' end as since from (
        select p.created_at from posters, lateral (${newest(sql`p.author_id = posters.id`, sql.lit(1))}) p limit ${limit}
      ) one_each
    ),
    asked as (
      select p.* from horizon, posters, lateral (${newest(sql`p.author_id = posters.id and p.created_at >= since`)}) p
      where last_at >= since
      union select p.* from horizon, joined, lateral (${newest(sql`p.group_id = joined.group_id and p.created_at >= since`)}) p
    )
    select ${postOf(actor, 'p.id')} as post from (
      select * from skimmed where (select count(*) from skimmed) = ${limit}
      union all (select * from asked p where (select count(*) from skimmed) < ${limit} order by ${order} limit ${limit})
    ) p order by ${order}`;
}

export async function getFeed(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Post>> {
  const [time, id] = decodeCursor(query.cursor, timeAndId) ?? [];
  const values = {
    accountId: actor.accountId,
    profileId: actor.profileId,
    beforeTime: time?.toISOString() ?? 'infinity',
    // On the first page any id will do.
    beforeId: id ?? actor.profileId,
  };
  const rows = await runCompiledOnce(ctx.db, `feed ${query.limit}`, values, (bound) =>
    feedStatement(bound, query.limit),
  );
  return toPostPage(ctx, actor, rows, query.limit);
}

async function listPosts(
  ctx: Context,
  actor: Actor,
  source: Predicate,
  query: PageQuery,
): Promise<Page<Post>> {
  const keyset = byTime(query, 'posts.created_at', 'posts.id');
  const { rows } = await sql<Row>`
    select ${postRow(actor, 'posts')} as post from posts
    where ${source} and ${keyset.after} and ${canSeePost(actor, 'posts')}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPostPage(ctx, actor, rows, query.limit);
}

export async function listProfilePosts(
  ctx: Context,
  actor: Actor,
  profileId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const page = await listPosts(ctx, actor, sql`author_id = ${profileId}`, query);
  if (page.items.length === 0) await visibleProfile(ctx, actor, profileId);
  return page;
}

export async function listGroupPosts(
  ctx: Context,
  actor: Actor,
  groupId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const { isPrivate, isMember } = await groupAccess(ctx, actor, groupId);
  if (isPrivate && !isMember) throw new Refusal('not_found', "Only members can see this group's posts");
  return listPosts(ctx, actor, sql`group_id = ${groupId}`, query);
}
