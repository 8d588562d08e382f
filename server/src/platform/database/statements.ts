import type { PostgresPoolClient } from 'kysely';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';

const MAX_PREPARED = 1500;
const SINGLE_DATA_STATEMENT = /^\s*\(*(select|insert|update|delete|with)\b[^;]*$/i;

type RunStatement = (text: string, values: readonly unknown[]) => Promise<pg.QueryResult>;

/** Prepares a statement on its second use, so that one-off texts do not use up the bounded list. */
export class PreparedStatements {
  readonly #names = new Map<string, string>();
  readonly #seenOnce = new LRUCache<string, true>({ max: MAX_PREPARED });

  run(client: pg.ClientBase, text: string, values: readonly unknown[]): Promise<pg.QueryResult> {
    return client.query({
      text,
      values: values as unknown[],
      name: this.#names.get(text) ?? this.#admit(text),
    });
  }

  #admit(text: string): string | undefined {
    if (this.#names.size >= MAX_PREPARED || !SINGLE_DATA_STATEMENT.test(text)) return undefined;
    if (!this.#seenOnce.delete(text)) {
      this.#seenOnce.set(text, true);
      return undefined;
    }
    const name = `s${this.#names.size}`;
    this.#names.set(text, name);
    return name;
  }
}

/** Kysely's client type also has an overload for cursors, which it calls only when given a cursor class. */
export function kyselyClient(query: RunStatement, release: (broken?: boolean) => void): PostgresPoolClient {
  return { query: query as unknown as PostgresPoolClient['query'], release };
}
