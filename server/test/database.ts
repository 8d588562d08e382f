import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { type DatabaseLocation, openDatabase } from '../src/platform/database/index.ts';
import { startPGlite } from '../src/platform/database/pglite.ts';

const root = path.join(import.meta.dirname, '../..');
const cache = path.join(root, '.cache/test-database');
const log = pino({ level: 'silent' });

function schemaVersion() {
  const folder = path.join(root, 'server/migrations');
  const hash = createHash('sha1').update(
    readFileSync(path.join(root, 'node_modules/@electric-sql/pglite/package.json')),
  );
  for (const file of readdirSync(folder).sort()) hash.update(readFileSync(path.join(folder, file)));
  return hash.digest('hex').slice(0, 16);
}

const imagePath = () => path.join(cache, `${schemaVersion()}.tar`);
const templateName = () => `template_${schemaVersion()}`;

async function migrateOnce(location: DatabaseLocation) {
  const { migrations } = await import('../migrations/index.ts');
  await (await openDatabase(location, { migrations, log })).close();
}

async function administer<Result>(serverUrl: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** A new database on a PostgreSQL server: empty, or a copy of `template`. */
export async function createPostgresDatabase(serverUrl: string, template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, (client) => client.query(`create database ${name} template ${template}`));
  return {
    name,
    location: { kind: 'postgres' as const, url: new URL(name, serverUrl).href },
    async drop() {
      await administer(serverUrl, (client) => client.query(`drop database ${name} with (force)`));
    },
  };
}

async function prepareTemplate(serverUrl: string) {
  await administer(serverUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName()]);
    if ((await client.query('select from pg_database where datname = $1', [templateName()])).rowCount) return;
    const draft = await createPostgresDatabase(serverUrl);
    await migrateOnce(draft.location);
    await client.query(`alter database ${draft.name} rename to ${templateName()}`);
  });
}

async function prepareImage() {
  if (existsSync(imagePath())) return;
  const draft = path.join(cache, randomUUID());
  const location = { kind: 'embedded' as const, directory: path.join(draft, 'database') };
  try {
    await migrateOnce(location);
    const database = await startPGlite(location);
    const dump = await database.dumpDataDir('none');
    await database.close();
    writeFileSync(path.join(draft, 'image.tar'), await dump.bytes());
    for (const old of readdirSync(cache).filter((file) => file.endsWith('.tar')))
      rmSync(path.join(cache, old));
    renameSync(path.join(draft, 'image.tar'), imagePath());
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

/** Migrates once per version of the schema, since creating a database takes seconds and copying one does not. */
export async function prepareTestDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  await (serverUrl ? prepareTemplate(serverUrl) : prepareImage());
}

/** A migrated, empty database of the test's own: in memory, or on the server in TEST_DATABASE_URL. */
export async function testDatabase(): Promise<{ location: DatabaseLocation; drop(): Promise<void> }> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return createPostgresDatabase(serverUrl, templateName());
  return { location: { kind: 'memory', image: imagePath() }, drop: async () => undefined };
}
