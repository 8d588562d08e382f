import type { DiscoveryQuery, Page, Post, ProfileCard, RankedQuery } from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, connectionIds, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { postRow, toPost, type PostRow } from '../posts/view.ts';
import { cardRow, toCard, type CardRow } from '../profiles/card.ts';
import { rankedPage } from './ranked-page.ts';
import type { Ranker } from './ranker.ts';

function isStranger(actor: Actor, idColumn: string, accountColumn: string): Predicate {
  return sql`(${sql.ref(accountColumn)} <> ${actor.accountId}
    and ${sql.ref(idColumn)} not in ${connectionIds(actor.profileId)})`;
}

export function getDiscovery(
  ctx: Context,
  ranker: Ranker,
  actor: Actor,
  query: DiscoveryQuery,
): Promise<Page<Post>> {
  return rankedPage<PostRow, Post>(ctx, ranker, { kind: query.lane, discipline: query.discipline }, query, {
    row: sql`select ${postRow(actor, 'post')} as row from posts post where post.id = ranked.id
      and ${canSeePost(actor, 'post')} and ${isStranger(actor, 'post.author_id', 'post.account_id')}`,
    toItem: (row) => toPost(ctx, actor, row),
  });
}

export function listRisingCreators(
  ctx: Context,
  ranker: Ranker,
  actor: Actor,
  query: RankedQuery,
): Promise<Page<ProfileCard>> {
  return rankedPage<CardRow, ProfileCard>(
    ctx,
    ranker,
    { kind: 'creators', discipline: query.discipline },
    query,
    {
      row: sql`select ${cardRow('creator')} as row from profiles creator where creator.id = ranked.id
      and ${canSeeProfile(actor, 'creator.id')} and ${isStranger(actor, 'creator.id', 'creator.account_id')}`,
      toItem: (row) => toCard(ctx, row),
    },
  );
}
