import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { migrations } from '../../migrations/index.ts';
import type { Config } from '../config.ts';
import { connectToDatabase } from '../platform/database/index.ts';
import { migrate, refuseNewerRelease } from '../platform/database/migrate.ts';
import { openFileStore } from '../platform/files/index.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Tables } from '../tables.ts';
import { listTables, withoutTriggers, type Database, type Table } from './catalog.ts';
import {
  checksumOf,
  filePath,
  manifestPath,
  manifestSchema,
  summarize,
  tablePath,
  type Manifest,
} from './format.ts';
import { eachWithProgress, type Print } from './progress.ts';

const BATCH_BYTES = 1_000_000;

async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(manifestPath(folder), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(
        `${folder} is not a finished backup: its manifest.json is missing or unreadable.`,
      );
    });
  refuseNewerRelease(manifest.migrations, migrations, 'The backup');
  return manifest;
}

function verify(folder: string, { tables, files }: Manifest, print: Print): Promise<void> {
  const parts = [
    ...Object.entries(tables).map(([name, { sha256 }]) => ({ file: tablePath(folder, name), sha256 })),
    ...Object.entries(files).map(([key, sha256]) => ({ file: filePath(folder, key), sha256 })),
  ];
  return eachWithProgress('Checked', parts, print, async ({ file, sha256 }) => {
    if ((await checksumOf(file)) !== sha256)
      throw new OperatorError(`${file} is damaged. Nothing was restored.`);
  });
}

/** Yields the file's rows as JSON arrays. Only a line feed ends a row; other line breaks can be in people's text. */
async function* batchesOf(file: string): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of createReadStream(file, { encoding: 'utf8', highWaterMark: BATCH_BYTES })) {
    const lines = (rest + String(chunk)).split('\n');
    rest = lines.pop() ?? '';
    yield `[${lines.join()}]`;
  }
}

async function loadTable(tx: Database, { name, columns, counters }: Table, folder: string): Promise<void> {
  const table = sql.id(name);
  const list = sql.join(columns.map((column) => sql.id(column)));
  await sql`truncate ${table}`.execute(tx);
  for await (const batch of batchesOf(tablePath(folder, name))) {
    await sql`insert into ${table} (${list}) overriding system value
      select ${list} from jsonb_populate_recordset(null::${table}, ${batch}::jsonb)`.execute(tx);
  }
  for (const column of counters) {
    await sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)})) from ${table}`.execute(
      tx,
    );
  }
}

/** Loads the rows into the schema that they were saved from, then upgrades it as a running server would have. */
async function loadDatabase(
  tx: Database,
  folder: string,
  manifest: Manifest,
  log: Logger,
  print: Print,
): Promise<void> {
  const ofItsTime = Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name));
  await migrate(tx, Object.fromEntries(ofItsTime), log);
  const tables = await listTables(tx);
  await withoutTriggers(tx, tables, async () => {
    for (const [name, { rows }] of Object.entries(manifest.tables)) {
      const table = tables.find((each) => each.name === name);
      if (!table)
        throw new OperatorError(`The backup has a table, ${name}, that its migrations do not make.`);
      await loadTable(tx, table, folder);
      if (rows > 0) print(`Restored ${name}: ${rows}`);
    }
  });
  await migrate(tx, migrations, log);
  await sql`analyze ${sql.join((await listTables(tx)).map(({ name }) => sql.id(name)))}`.execute(tx);
}

/** Fills an empty database and its media store. It is one transaction, so after a failure it can be run again. */
export async function restore(config: Config, folder: string, log: Logger, print: Print): Promise<void> {
  const manifest = await readManifest(folder);
  await verify(folder, manifest, print);
  const files = openFileStore(config);
  const db = await connectToDatabase<Tables>(config.database, log);
  try {
    await db.transaction().execute(async (tx) => {
      if ((await listTables(tx)).length > 0) {
        throw new OperatorError(
          'Restore never overwrites, and this database already has tables. Use a new DATA_DIR or an empty database.',
        );
      }
      await loadDatabase(tx, folder, manifest, log, print);
      await eachWithProgress('Restored files', Object.keys(manifest.files), print, (key) =>
        files.put(key, { path: filePath(folder, key) }),
      );
    });
  } finally {
    await db.destroy();
  }
  print(`Restored ${summarize(manifest)} from the backup of ${manifest.createdAt}`);
}
