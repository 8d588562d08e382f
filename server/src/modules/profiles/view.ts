import type { Profile, Relationship } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { jobIsOpen } from '../../access/jobs.ts';
import { canSeeProfile, connectionIds, profileIsLive } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { runCompiledOnce } from '../../platform/database/compile-once.ts';
import { isLiveBetween } from '../connections/pair.ts';
import { lastingUrl } from '../media/view.ts';
import { cardRow, toCard, type CardRow } from './card.ts';

interface Row extends Pick<Profile, 'bio' | 'disciplines' | 'links' | 'rate'> {
  card: CardRow;
  cover_media_id: string | null;
  created_at: Date;
  is_own: boolean;
  connection: [id: string, state: Relationship['state']] | null;
  posts: number;
  works: number;
  likes: number;
  connections: number;
  open_jobs: number;
}

/** Totals over what everyone may see, so that a private group's posts leave no trace. */
const POST_TOTALS = sql`select count(*) as posts, count(*) filter (where shared_post_id is null) as originals,
    coalesce(sum(like_count), 0) as likes
  from posts where author_id = p.id and deleted_at is null and not is_private`;

/** A project that was posted to the feed is already counted as that post. */
const UNPOSTED_WORKS = sql`(select count(*) from gallery_items where profile_id = p.id)
  + (select count(*) from portfolio_projects project where profile_id = p.id
      and (post_id is null or (select deleted_at is null from posts where id = project.post_id) is not true))`;

function connectionWith(actor: Actor): RawBuilder<Row['connection']> {
  return sql`(select json_build_array(id,
      case when status = 'accepted' then 'connected' when requester_id = p.id then 'incoming' else 'outgoing' end)
    from connections where ${isLiveBetween(actor.profileId, sql`p.id`)})`;
}

function relationshipOf(actor: Actor, row: Row): Relationship {
  if (row.is_own) return { state: row.card[0] === actor.profileId ? 'self' : 'sibling', connectionId: null };
  return { state: row.connection?.[1] ?? 'none', connectionId: row.connection?.[0] ?? null };
}

function profileStatement({
  shownId,
  now,
  ...actor
}: Actor & { shownId: string; now: Date }): RawBuilder<Row> {
  return sql`
    select ${cardRow('p')} as card, bio, disciplines, links, cover_media_id, created_at,
      case when rate_amount is not null
        then json_build_object('amount', rate_amount, 'currency', rate_currency, 'period', rate_period) end as rate,
      account_id = ${actor.accountId} as is_own, ${connectionWith(actor)} as connection,
      totals.posts, totals.likes, totals.originals + ${UNPOSTED_WORKS} as works,
      (select count(*) from ${connectionIds(sql`p.id`)} friend where ${profileIsLive('friend.id')}) as connections,
      (select count(*) from jobs where poster_id = p.id and ${jobIsOpen('jobs', now)}) as open_jobs
    from profiles p, lateral (${POST_TOTALS}) totals
    where p.id = ${shownId} and ${canSeeProfile(actor, 'p.id')}`;
}

export async function getProfile(ctx: Context, actor: Actor, shownId: string): Promise<Profile> {
  const rows = await runCompiledOnce(
    ctx.db,
    'profile',
    { shownId, now: ctx.clock.now(), ...actor },
    profileStatement,
  );
  const row = found(rows[0], 'profile');
  const { works, likes, connections, posts, open_jobs: openJobs } = row;
  return {
    bio: row.bio,
    disciplines: row.disciplines,
    links: row.links,
    rate: row.rate,
    coverUrl: lastingUrl(ctx, row.cover_media_id),
    createdAt: row.created_at.toISOString(),
    relationship: relationshipOf(actor, row),
    counts: { works, likes, connections, posts, openJobs },
    ...toCard(ctx, row.card),
  };
}
