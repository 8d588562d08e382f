import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { firstTurnOfFresh, laterTurnsOfFresh, orderOf, type RankedList } from './orders.ts';
import { rankingSlice, RENEWAL_MARGIN, renewRanking, storeRanking, type Ranking } from './ranking-store.ts';

/** Up to this many posts, ranking costs about what a page does, so a first page reflects every write. */
const LIVE_UP_TO_POSTS = 2_000;
/** Live ranking stores at most this many ids a second, after a burst. Beyond that, the shortest lifetime applies. */
const LIVE_IDS_PER_SECOND = 5_000;
const LIVE_BURST_MS = 100_000;

const SHORTEST_LIFETIME_MS = 2_000;
const LONGEST_LIFETIME_MS = 25_000;
const POSTS_PER_LIFETIME_MS = 10;
/** Past this share of its lifetime, a ranking is still served while the next one is made. */
const RANK_AHEAD_AFTER = 0.7;
/** With this many creators few readers get past the first turn of Fresh, so the rest is ranked only for those who do. */
export const LONG_FIRST_TURN = 1_000;

interface Latest {
  ranking: Ranking;
  rankedAt: number;
  posts: number;
  /** Which transactions had finished. While that is the same, nothing has been written. */
  snapshot: string;
}

const snapshot = sql<string>`pg_current_snapshot()::text`;

/** Decides when a list is ranked again: only when asked for, and less often as the network grows. */
export class Ranker {
  readonly #latest = new Map<string, Latest>();
  readonly #underWay = new Map<string, Promise<Ranking>>();
  readonly #renewed = new LRUCache<string, { ranking: Ranking; at: number }>({ max: 5_000 });
  readonly #laterTurns = new LRUCache<string, Ranking, Ranking>({
    max: 100,
    ttl: LONGEST_LIFETIME_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_id, _stale, { context: { id, size } }) => {
      const shown = sql`select id from ${rankingSlice({ rankingId: id, start: '0', count: String(size) })}`;
      return storeRanking(this.ctx, laterTurnsOfFresh(this.ctx.clock.now(), shown));
    },
  });
  #storagePaidUntil = -Infinity;

  constructor(private readonly ctx: Context) {}

  /** The ranking that a first page shows. */
  async current(list: RankedList): Promise<Ranking> {
    const name = `${list.kind} ${list.discipline}`;
    const usable = await this.#usable(name, list);
    if (usable) return usable;
    if (!this.#underWay.has(name)) return this.#rank(name, list);
    // The one under way may have begun before this request, and so may already be out of date.
    await this.#underWay.get(name);
    return (await this.#usable(name, list)) ?? this.#rank(name, list);
  }

  /** The ranking that a cursor names, whichever server made it. */
  async held(id: string): Promise<Ranking> {
    const known = this.#renewed.get(id);
    if (known && this.#since(known.at) < RENEWAL_MARGIN) return known.ranking;
    const at = this.ctx.clock.now().getTime();
    const ranking = await renewRanking(this.ctx, id);
    if (!ranking) throw new Refusal('cursor_expired', 'There is newer work to see. Refresh to go on.');
    this.#renewed.set(id, { ranking, at });
    return ranking;
  }

  /** What follows a ranking that `isFirstTurn`. */
  after(firstTurn: Ranking): Promise<Ranking> {
    return this.#laterTurns.forceFetch(firstTurn.id, { context: firstTurn });
  }

  #since(moment: number): number {
    return Math.abs(this.ctx.clock.now().getTime() - moment);
  }

  async #usable(name: string, list: RankedList): Promise<Ranking | undefined> {
    const latest = this.#latest.get(name);
    if (!latest) return undefined;
    const lifetime = Math.max(SHORTEST_LIFETIME_MS, latest.posts / POSTS_PER_LIFETIME_MS);
    const used = this.#since(latest.rankedAt) / lifetime;
    if (used >= 1) return undefined;

    if (latest.posts <= LIVE_UP_TO_POSTS && this.#storagePaidUntil <= performance.now()) {
      const now = await this.ctx.db.selectNoFrom(snapshot.as('snapshot')).executeTakeFirstOrThrow();
      return now.snapshot === latest.snapshot ? latest.ranking : undefined;
    }
    if (used >= RANK_AHEAD_AFTER && !this.#underWay.has(name)) {
      this.#rank(name, list).catch((error: unknown) => this.ctx.log.warn({ err: error }, 'ranking failed'));
    }
    return latest.ranking;
  }

  #rank(name: string, list: RankedList): Promise<Ranking> {
    const work =
      this.#underWay.get(name) ?? this.#store(name, list).finally(() => this.#underWay.delete(name));
    this.#underWay.set(name, work);
    return work;
  }

  async #store(name: string, list: RankedList): Promise<Ranking> {
    const countUpTo = sql.lit(LONGEST_LIFETIME_MS * POSTS_PER_LIFETIME_MS);
    const network = await this.ctx.db
      .selectNoFrom([
        snapshot.as('snapshot'),
        sql<number>`(select count(*) from (select from posts limit ${countUpTo}) counted)`.as('posts'),
      ])
      .executeTakeFirstOrThrow();
    const now = this.ctx.clock.now();
    const mayBeLong = list.kind === 'fresh' && !list.discipline && network.posts > LIVE_UP_TO_POSTS;
    const firstTurn = mayBeLong && (await storeRanking(this.ctx, firstTurnOfFresh(now)));
    const ranking =
      firstTurn && firstTurn.size >= LONG_FIRST_TURN
        ? { ...firstTurn, isFirstTurn: true }
        : await storeRanking(this.ctx, orderOf(list, now));

    if (network.posts <= LIVE_UP_TO_POSTS && ranking.id !== this.#latest.get(name)?.ranking.id) {
      this.#storagePaidUntil =
        Math.max(this.#storagePaidUntil, performance.now() - LIVE_BURST_MS) +
        (ranking.size / LIVE_IDS_PER_SECOND) * 1_000;
    }
    this.#latest.set(name, { ranking, rankedAt: now.getTime(), ...network });
    return ranking;
  }
}
