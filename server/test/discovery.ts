import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { postSearchVector } from '../src/modules/posts/search-terms.ts';
import { MINUTE } from '../src/platform/clock.ts';
import type { Client } from './client.ts';
import type { TestServer } from './server.ts';

export const ids = (things: { id: string }[]) => things.map(({ id }) => id);

/** Removes every post and stops the clock, so that a test sees only its own work, at exact ages. */
export async function emptyDiscovery(server: TestServer) {
  await server.ctx.db.deleteFrom('posts').execute();
  server.clock.set(new Date(server.clock.now().getTime() + MINUTE));
}

interface Draft {
  /** In milliseconds. */
  age?: number;
  engagement?: number;
  discipline?: string;
  text?: string;
}

/** Writes many posts at once, and returns their ids in order. */
export async function insertPosts(server: TestServer, author: Client, drafts: Draft[]) {
  const now = server.clock.now().getTime();
  const rows = drafts.map(({ age = 0, engagement = 0, discipline, text = 'A study' }) => ({
    id: randomUUID(),
    created_at: new Date(now - age),
    engagement,
    discipline,
    text,
    search: postSearchVector(text, []),
  }));
  await sql`
    insert into posts (id, author_id, account_id, created_at, engagement, discipline, text, search)
    select draft.id, author.id, author.account_id, draft.created_at, engagement, discipline, text, draft.search
    from json_populate_recordset(null::posts, ${JSON.stringify(rows)}::json) draft, profiles author
    where author.id = ${author.id}`.execute(server.ctx.db);
  return ids(rows);
}
