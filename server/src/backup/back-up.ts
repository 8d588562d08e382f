import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { fileKeys } from '../modules/media/keys.ts';
import { appliedMigrations } from '../platform/database/migrate.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Tables } from '../tables.ts';
import { listTables, type Database, type Table } from './catalog.ts';
import { checksumOf, filePath, manifestPath, summarize, tablePath, type Manifest } from './format.ts';
import { eachWithProgress, type Print } from './progress.ts';

/** Caches and short-lived state, which a restored server makes afresh. */
const DISPOSABLE: string[] = ['rankings', 'sign_in_state', 'sign_in_attempts'] satisfies (keyof Tables)[];
const ROWS_AT_ONCE = 2000;
const TO_DISK = { flush: true, mode: 0o600 };

async function saveTable(tx: Database, { name, columns }: Table, folder: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    // The database writes the JSON, so no value is rounded on its way through JavaScript.
    await sql`declare saved no scroll cursor for select to_jsonb(kept)::text as line
      from (select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}) kept`.execute(
      tx,
    );
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from saved`.execute(tx);
      if (rows.length === 0) break;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
    await sql`close saved`.execute(tx);
  }
  await writeFile(tablePath(folder, name), lines(), TO_DISK);
  return count;
}

/** Saves every table as of one moment, and returns the keys of the files that those rows name. */
function saveDatabase(ctx: Context, folder: string, manifest: Manifest, print: Print): Promise<string[]> {
  const snapshot = ctx.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (tx) => {
    manifest.migrations = await appliedMigrations(tx);
    for (const table of (await listTables(tx)).filter(({ name }) => !DISPOSABLE.includes(name))) {
      const rows = await saveTable(tx, table, folder);
      manifest.tables[table.name] = { rows, sha256: await checksumOf(tablePath(folder, table.name)) };
      if (rows > 0) print(`Saved ${table.name}: ${rows}`);
    }
    const media = await tx.selectFrom('media').select(['id', 'stills']).execute();
    return media.flatMap(({ id, stills }) => fileKeys(id, stills));
  });
}

/** Writes the database, its secrets and all media to a new or empty folder. */
export async function backUp(ctx: Context, folder: string, print: Print): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  for (const part of ['tables', 'files']) await mkdir(path.join(folder, part));

  const createdAt = ctx.clock.now().toISOString();
  const manifest: Manifest = { format: 1, createdAt, migrations: [], tables: {}, files: {} };
  const keys = await saveDatabase(ctx, folder, manifest, print);

  const missing: string[] = [];
  await eachWithProgress('Saved files', keys, print, async (key) => {
    const stored = await ctx.files.read(key);
    if (!stored) return void missing.push(key);
    await writeFile(filePath(folder, key), stored.body, TO_DISK);
    manifest.files[key] = await checksumOf(filePath(folder, key));
  });
  await writeFile(manifestPath(folder), `${JSON.stringify(manifest, null, 2)}\n`, TO_DISK);

  // An upload that was deleted while this ran is rightly gone.
  const lost = await ctx.db
    .selectFrom('media')
    .select('id')
    .where('id', '=', sql<string>`any(${missing.map((key) => path.parse(key).name)}::uuid[])`)
    .execute();
  if (lost.length > 0) {
    throw new OperatorError(
      `Backed up ${summarize(manifest)} to ${folder}, but the media store lacks files of ${lost.length} uploads, ` +
        `such as ${lost[0]?.id}. Check that DATA_DIR and the S3 settings are the server's.`,
    );
  }
  print(`Backed up ${summarize(manifest)} to ${folder}`);
}
