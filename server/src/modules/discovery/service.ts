import type { Post, ProfileCard } from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, connectionIds, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { postRow, toPost, type PostRow } from '../posts/view.ts';
import { cardRow, toCard, type CardRow } from '../profiles/card.ts';
import { rankedPager } from './ranked-page.ts';

function isStranger(actor: Actor, idColumn: string, accountColumn: string): Predicate {
  return sql`(${sql.ref(accountColumn)} <> ${actor.accountId}
    and ${sql.ref(idColumn)} not in ${connectionIds(actor.profileId)})`;
}

export const rankedPosts = rankedPager<PostRow, Post>({
  name: 'ranked posts',
  select: (reader) => sql`select ${postRow(reader, 'post')} as row from posts post where post.id = ranked.id
    and ${canSeePost(reader, 'post')} and ${isStranger(reader, 'post.author_id', 'post.account_id')}`,
  toItem: toPost,
});

export const rankedCreators = rankedPager<CardRow, ProfileCard>({
  name: 'ranked creators',
  select: (
    reader,
  ) => sql`select ${cardRow('creator')} as row from profiles creator where creator.id = ranked.id
    and ${canSeeProfile(reader, 'creator.id')} and ${isStranger(reader, 'creator.id', 'creator.account_id')}`,
  toItem: (ctx, _reader, row) => toCard(ctx, row),
});
