import pg from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openEventBus } from '../../src/platform/events.ts';
import { testDatabase } from '../database.ts';

const patiently = { timeout: 30_000 };

async function openBus(location) {
  const bus = await openEventBus(location, pino({ level: 'silent' }));
  onTestFinished(bus.close);
  const heard = [];
  bus.subscribe((event) => heard.push(event));
  return { ...bus, heard };
}

test('events of any size and number reach each process once and in order, equal ones too', async () => {
  const { location } = await testDatabase();
  const [sender, receiver] = [await openBus(location), await openBus(location)];
  const events = [
    { type: 'long', text: '👩🏽‍🎨'.repeat(5000) },
    { type: 'even', text: 'a'.repeat(40_000) },
    ...Array(2000).fill({ type: 'same' }),
  ];
  events.forEach(sender.publish);
  expect(sender.heard).toEqual(events);
  await expect.poll(() => receiver.heard, patiently).toEqual(events);
  expect(sender.heard).toHaveLength(events.length);
});

test('a process that could not send tells the others that they missed something', async () => {
  const { location } = await testDatabase();
  const sender = await openBus(location);
  const admin = new pg.Client(location.url);
  await admin.connect();
  onTestFinished(() => admin.end());
  const { rows } = await admin.query(
    "select pid from pg_stat_activity where datname = current_database() and application_name = 'creative-network'",
  );
  const receiver = await openBus(location);

  await admin.query('select pg_terminate_backend($1)', [rows[0].pid]);
  await expect.poll(() => receiver.heard, patiently).toEqual([{ type: 'eventsMissed' }]);
  expect(sender.heard).toEqual([{ type: 'eventsMissed' }, { type: 'eventsMissed' }]);
});
