import fs from 'node:fs';
import { type Kysely, sql } from 'kysely';
import { pino } from 'pino';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { migrations } from '../../../migrations/index.ts';
import { testDatabase } from '../../../test/database.ts';
import { useTemporaryPaths } from '../../../test/folders.ts';
import { openDatabase } from './index.ts';
import { startPGlite } from './pglite.ts';
import { tidyDatabase } from './upkeep.ts';

const log = pino({ level: 'silent' });
type Tables = { things: { id: number; label?: string } };
const createThings = (db: Kysely<Tables>) =>
  sql`create table things (id int primary key, label text)`.execute(db);

describe('on either engine', () => {
  let db: Kysely<Tables>;

  beforeAll(async () => {
    const { location, drop } = await testDatabase();
    const database = await openDatabase<Tables>(location, { migrations, log });
    db = database.db;
    await createThings(db);
    return () => database.close().then(drop);
  });

  test('values keep their meaning, before and after the statement is prepared', async () => {
    const instant = new Date('2027-03-14T09:30:00.123Z');
    const words = ['a,b', '"c"', 'NULL', '👩🏽‍🎨\\'];
    for (let use = 0; use < 3; use++) {
      const { rows } = await sql`select
        9007199254740991::int8 as count, array[0, 2, null]::int8[] as counts, 12.340::numeric as amount,
        '2027-03-14'::date as day, array['2027-03-14']::date[] as days, ${instant}::timestamptz as instant,
        ${Buffer.from([0, 255])}::bytea as bytes, ${JSON.stringify({ a: [1] })}::jsonb -> 'a' as json,
        ${words}::text[] as words`.execute(db);
      expect(rows).toEqual([
        {
          count: Number.MAX_SAFE_INTEGER,
          counts: [0, 2, null],
          amount: '12.340',
          day: '2027-03-14',
          days: ['2027-03-14'],
          instant,
          bytes: Buffer.from([0, 255]),
          json: [1],
          words,
        },
      ]);
    }
  });

  test('each caller gets its own answer among failures and rollbacks', async () => {
    const insert = (handle: Kysely<Tables>, id: number) =>
      handle.insertInto('things').values({ id }).returning('id').executeTakeFirstOrThrow();
    await insert(db, -1);
    const ids = Array.from({ length: 200 }, (_, id) => id);
    const attempts = [
      (id: number) => insert(db, id),
      () => insert(db, -1),
      (id: number) => db.transaction().execute((tx) => insert(tx, id)),
      (id: number) => db.transaction().execute((tx) => insert(tx, id).then(() => insert(tx, -1))),
    ];
    const results = await Promise.allSettled(ids.map((id) => attempts[id % 4]!(id)));

    expect(results).toMatchObject(
      ids.map((id) =>
        id % 2 ? { reason: { code: '23505', constraint: 'things_pkey' } } : { value: { id } },
      ),
    );
    const stored = await db.selectFrom('things').select('id').where('id', '>=', 0).orderBy('id').execute();
    expect(stored.map(({ id }) => id)).toEqual(ids.filter((id) => id % 2 === 0));
  });
});

describe('the embedded database', () => {
  const location = { kind: 'embedded' as const, directory: useTemporaryPaths()() };
  const first = { '001-things': { up: async (db: Kysely<Tables>) => void (await createThings(db)) } };
  const open = (known = {}) => openDatabase<Tables>(location, { migrations: { ...first, ...known }, log });

  describe('while open', () => {
    let db: Kysely<Tables>;

    beforeAll(async () => {
      const database = await open();
      db = database.db;
      return database.close;
    });

    test('refuses a second holder', async () => {
      await expect(open()).rejects.toThrow('in use by another process');
    });

    test('throws, and does not hang, when a transaction uses the outer handle', async () => {
      const transaction = db.transaction().setIsolationLevel('serializable');
      await expect(transaction.execute(() => sql`select 1`.execute(db))).rejects.toThrow('deadlock');
    });

    test('upkeep vacuums and analyses the tables that changed', async () => {
      await sql`insert into things select generate_series(1, 500)`.execute(db);
      await sql`delete from things where id > 100`.execute(db);
      await tidyDatabase(db);
      const { rows } = await sql`select reltuples from pg_class where relname = 'things'`.execute(db);
      expect(rows).toEqual([{ reltuples: 100 }]);
    });
  });

  test('closes its folder to other users, also one that an earlier release left open', async () => {
    const modeOfFolder = () => fs.statSync(location.directory).mode & 0o777;
    expect(modeOfFolder()).toBe(0o700);
    fs.chmodSync(location.directory, 0o755);
    await (await open()).close();
    expect(modeOfFolder()).toBe(0o700);
  });

  test('forces each commit to disk', async () => {
    const database = await startPGlite(location);
    await database.exec('insert into things values (1000)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    await database.exec('select * from things');
    expect(fsync).not.toHaveBeenCalled();
    await database.exec('insert into things values (1001)');
    expect(fsync).toHaveBeenCalled();
    fsync.mockRestore();
    await database.close();
  });

  test('keeps nothing of a failed upgrade, and refuses an older release after a good one', async () => {
    const second = { '002-more': { up: (db: Kysely<Tables>) => sql`create table more ()`.execute(db) } };
    const broken = { '003-broken': { up: (db: Kysely<Tables>) => sql`select 1 / 0`.execute(db) } };
    await expect(open({ ...second, ...broken })).rejects.toThrow('division by zero');
    await (await open(second)).close();
    await expect(open()).rejects.toThrow(/newer release.*002-more/);
  });
});
