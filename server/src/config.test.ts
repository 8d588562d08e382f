import { expect, test } from 'vitest';
import { demoSettings, readSettings, SETTING_DESCRIPTIONS } from './config.ts';

const unset = Object.fromEntries(SETTING_DESCRIPTIONS.map(({ name }) => [name, '']));
const read = (variables: Record<string, string>) => readSettings({ ...unset, ...variables });

test('with nothing set, it stays on loopback with limits on', () => {
  expect(read({})).toMatchObject({
    publicUrl: 'http://127.0.0.1:3000',
    rateLimits: true,
    database: { kind: 'embedded' },
    demo: false,
  });
});

test('settings are read as people type them', () => {
  const typed = { PUBLIC_URL: ' HTTPS://Example.com:443/ ', RATE_LIMITS: 'OFF', TRUST_PROXY: 'none' };
  expect(
    read({ ...typed, OIDC_ISSUER: 'http://localhost:9000', OIDC_CLIENT_ID: 'web, phone' }),
  ).toMatchObject({
    publicUrl: 'https://example.com',
    rateLimits: false,
    trustedProxies: [],
    oidc: { clientIds: ['web', 'phone'] },
  });
  expect(read({ HOST: '::1', PORT: '8080' }).publicUrl).toBe('http://[::1]:8080');
});

test.each([
  [{ PORT: '70000' }, 'PORT must be a number from 0 to 65535.'],
  [{ PUBLIC_URL: 'example.com' }, 'PUBLIC_URL must be an http or https address.'],
  [{ PUBLIC_URL: 'https://example.com/network' }, 'PUBLIC_URL must have no path'],
  [{ DATABASE_URL: 'mysql://root:secret@db' }, /^DATABASE_URL must look like (?!.*secret)/],
  [{ OIDC_ISSUER: 'http://id.example.com', OIDC_CLIENT_ID: 'web' }, 'OIDC_ISSUER must use https'],
  [{ OIDC_ISSUER: 'https://id.example.com', OIDC_CLIENT_ID: ',' }, 'OIDC_CLIENT_ID must be set too'],
  [{ S3_BUCKET: 'media' }, 'S3_BUCKET is set, so S3_ENDPOINT and'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be addresses'],
  [{ RATE_LIMITS: '0' }, 'RATE_LIMITS must be one of on, off.'],
])('%o is refused by name', (variables, message) => {
  expect(() => read(variables)).toThrow(message);
});

test('the demo never touches real data', () => {
  expect(demoSettings(read({ DATA_DIR: '/srv/network', DATABASE_URL: 'postgres://db/real' }))).toMatchObject({
    dataDir: '/srv/network/demo',
    database: { kind: 'embedded', directory: '/srv/network/demo/database' },
  });
});
