import { APPLICATION_STATUSES, api } from '@creative-network/contract';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { Client } from '../../test/client.ts';
import { useServer } from '../../test/harness.ts';
import type { StyleName } from './art/index.ts';
import { seedDemo } from './index.ts';

// Painting hundreds of pictures is most of the seeding's time, so only one of each style is painted, below.
vi.mock('./art/index.ts', async (original) => {
  const swatch = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const paint = async () => swatch;
  return { ...(await original<object>()), paint, paintAvatar: paint, paintLogo: paint };
});

const server = useServer({ demo: true });

async function count(table: 'accounts' | 'profiles' | 'posts' | 'media') {
  return (await server.ctx.db.selectFrom(table).select('id').execute()).length;
}

test('every style paints a picture with something in it, the same each time', async () => {
  const { paint, paintAvatar, paintLogo, STYLES } =
    await vi.importActual<typeof import('./art/index.ts')>('./art/index.ts');
  const styles = Object.keys(STYLES) as StyleName[];
  const pictures = [
    ...styles.map((style) => paint(style, 1, 'Mira')),
    paintAvatar('Mira', 'bob', 2),
    paintLogo('Mira', 0),
  ];
  for (const picture of await Promise.all(pictures)) {
    const { channels } = await sharp(await sharp(picture).resize(40).toBuffer()).stats();
    expect(Math.max(...channels.map(({ stdev }) => stdev))).toBeGreaterThan(10);
  }
  expect(await paint(styles[0], 1, 'Mira')).toEqual(await pictures[0]);
}, 120_000);

test('seeding survives an interruption, happens once, and fills the sample accounts', async () => {
  const interrupted = vi.spyOn(server.ctx.mediaLinks, 'lasting').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(seedDemo(server.ctx, () => undefined)).rejects.toThrow('Interrupted');
  interrupted.mockRestore();
  expect(await count('profiles')).toBe(0);

  await seedDemo(server.ctx, () => undefined);
  await seedDemo(server.ctx, () => expect.unreachable());
  expect([await count('accounts'), await count('profiles')]).toEqual([40, 48]);
  expect(await count('posts')).toBeGreaterThanOrEqual(200);

  const { sampleAccounts } = await server.anonymous.call(api.getSignInOptions);
  const [producer, freelancer, director, newcomer] = await Promise.all(
    sampleAccounts.map(
      async ({ idToken }) =>
        new Client(server.url, (await server.anonymous.call(api.signIn, { body: { idToken } })).token),
    ),
  );
  expect((await producer.call(api.getMe)).profiles.map(({ kind }) => kind)).toEqual(['personal', 'business']);
  const applied = await freelancer.all(api.listMyApplications);
  expect(applied.map(({ status }) => status).sort()).toEqual([...APPLICATION_STATUSES].sort());
  expect((await director.all(api.getDiscovery)).length).toBeGreaterThan(80);
  expect(await newcomer.all(api.listConnections)).toEqual([]);
  expect((await newcomer.all(api.listJobs)).length).toBeGreaterThan(20);
  expect(
    (await server.anonymous.attempt(api.signIn, { body: { idToken: 'sample:mei_tanaka' } })).status,
  ).toBe(401);
}, 300_000);
