import { randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import type { Tables } from '../../tables.ts';

const randomSecret = (): string => randomBytes(32).toString('base64url');

/** A secret made on first use. It lives in the database so that every server process shares it. */
export async function loadSecret(
  db: Kysely<Tables>,
  name: string,
  generate: () => string | Promise<string> = randomSecret,
): Promise<string> {
  const stored = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst();
  if (stored) return stored.value;
  // If another process got there first, its value is the one returned.
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: await generate() })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
