import pg from 'pg';
import type { DatabaseLocation } from './location.ts';
import { connectionSettings } from './postgres.ts';

const SILENCE_ENDS_LEAD_MS = 30_000;

interface Leadership {
  /** Whether this process leads, taking the lead if it is free. Call it every few seconds to keep the lead. */
  claim(): Promise<boolean>;
  resign(): Promise<void>;
}

/** Picks one of the processes that share a database, by a lock that ends with its holder's connection. */
export function contestLeadership(location: DatabaseLocation): Leadership {
  if (location.kind !== 'postgres') return { claim: async () => true, resign: async () => undefined };

  const settings = { ...connectionSettings(location.url), query_timeout: SILENCE_ENDS_LEAD_MS / 3 };
  let client: pg.Client | undefined;
  let leads = false;

  async function resign(): Promise<void> {
    const ending = client;
    client = undefined;
    leads = false;
    await ending?.end();
  }

  async function claim(): Promise<boolean> {
    if (!client) {
      // A broken connection shows itself in the next claim.
      client = new pg.Client(settings).on('error', () => undefined);
      await client.connect();
      await client.query(`set idle_session_timeout = ${SILENCE_ENDS_LEAD_MS}`);
    }
    const { rows } = await client.query<{ leads: boolean }>(
      `select ${leads ? 'true' : "pg_try_advisory_lock(hashtext('creative-network leader'))"} as leads`,
    );
    leads = rows[0]?.leads ?? false;
    return leads;
  }

  return { claim: () => claim().catch(() => resign().then(() => false)), resign };
}
