import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import type { DatabaseLocation } from './platform/database/index.ts';
import type { S3Bucket } from './platform/files/index.ts';
import { OperatorError } from './platform/operator-error.ts';

export interface Config {
  /** How clients reach the server, without a trailing slash. */
  publicUrl: string;
  dataDir: string;
  database: DatabaseLocation;
  /** S3-compatible storage in place of the data folder's media. */
  s3: S3Bucket | null;
  /** An outside provider in place of the built-in one. */
  oidc: { issuer: string; clientIds: string[] } | null;
  rateLimits: boolean;
  /** Addresses of the reverse proxies whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  /** Offers one-tap sample accounts. */
  demo: boolean;
}

/** What a whole process needs beyond the app's own configuration. */
export interface Settings extends Config {
  host: string;
  port: number;
  logLevel: string;
}

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const PORT_RULE = 'must be a number from 0 to 65535';

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

function isProxyRange(range: string): boolean {
  const [address = '', prefix] = range.split('/');
  const bits = { 4: 32, 6: 128 }[isIP(address)];
  return bits
    ? prefix === undefined || (Number(prefix) >= 1 && Number(prefix) <= bits)
    : PROXY_RANGES.includes(range);
}

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true });
const commaSeparated = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));
const oneOf = <const Value extends string>(...values: Value[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(', ')}`));

const environment = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000)
    .describe('Port to listen on (3000; 0 picks a free one)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  PUBLIC_URL: webAddress
    .refine(
      (url) => new URL(url).href === `${new URL(url).origin}/`,
      'must have no path, as in https://example.com',
    )
    .optional()
    .describe('Address by which people reach the server (http://HOST:PORT)'),
  DATA_DIR: z.string().default('.data').describe('Folder for the embedded database and media (.data)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL 15 or later, in place of the embedded database'),
  S3_ENDPOINT: webAddress.optional().describe('S3-compatible storage for media, in place of the data folder'),
  S3_BUCKET: z.string().optional().describe('Its bucket, which must exist and be private'),
  S3_ACCESS_KEY_ID: z.string().optional().describe('Its access key'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('Its secret key'),
  S3_REGION: z.string().default('us-east-1').describe('Its region (us-east-1)'),
  OIDC_ISSUER: webAddress
    .refine(
      (url) => /^https:/i.test(url) || isLoopback(new URL(url).hostname),
      'must use https, except on loopback',
    )
    .optional()
    .describe('An outside OpenID Connect provider, in place of the built-in one'),
  OIDC_CLIENT_ID: commaSeparated.optional().describe("This app's client ids there, separated by commas"),
  TRUST_PROXY: commaSeparated
    .transform((ranges) => ranges.filter((range) => range !== 'none'))
    .refine((ranges) => ranges.every(isProxyRange), 'must be addresses or ranges such as 10.0.0.0/8, or none')
    .default(['loopback'])
    .describe('Addresses or ranges of reverse proxies, separated by commas, or none (loopback)'),
  RATE_LIMITS: oneOf('on', 'off').default('on').describe('off for benchmarks (on)'),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error')
    .default('info')
    .describe('debug, which logs every request, info, warn or error (info)'),
});
type Environment = z.infer<typeof environment>;

export const SETTING_DESCRIPTIONS = Object.entries(environment.shape).map(([name, { description }]) => ({
  name,
  description,
}));

/** Settings that work only as a group: all of them, or null if none is set. */
function together<Name extends keyof Environment>(
  values: Environment,
  ...names: Name[]
): { [Key in Name]: NonNullable<Environment[Key]> } | null {
  const missing = names.filter((name) => !String(values[name] ?? ''));
  const given = names.find((name) => !missing.includes(name));
  if (!given) return null;
  if (missing.length > 0)
    throw new OperatorError(`${given} is set, so ${missing.join(' and ')} must be set too.`);
  return values as { [Key in Name]: NonNullable<Environment[Key]> };
}

function parse(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  // Values stay out of the message, since some hold passwords.
  throw new OperatorError(
    parsed.error.issues.map(({ path: [name], message }) => `${String(name)} ${message}.`)[0],
  );
}

function ownAddress(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIP(reachable) === 6 ? `[${reachable}]` : reachable}${port === 80 ? '' : `:${port}`}`;
}

/** Reads the environment, with `overrides` on top. An empty value counts as not set. */
export function readSettings(overrides: NodeJS.ProcessEnv = {}): Settings {
  const values = parse({ ...process.env, ...overrides });
  const s3 = together(values, 'S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY');
  const oidc = together(values, 'OIDC_ISSUER', 'OIDC_CLIENT_ID');
  const dataDir = path.resolve(values.DATA_DIR);
  return {
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL ? new URL(values.PUBLIC_URL).origin : ownAddress(values.HOST, values.PORT),
    dataDir,
    database: values.DATABASE_URL
      ? { kind: 'postgres', url: values.DATABASE_URL }
      : { kind: 'embedded', directory: path.join(dataDir, 'database') },
    s3: s3 && {
      url: `${s3.S3_ENDPOINT.replace(/\/+$/, '')}/${s3.S3_BUCKET}`,
      region: values.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
    oidc: oidc && { issuer: oidc.OIDC_ISSUER, clientIds: oidc.OIDC_CLIENT_ID },
    rateLimits: values.RATE_LIMITS === 'on',
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    demo: false,
  };
}

/** Anyone can sign in to the demo, so it never shares a database, storage or provider with real data. */
export function demoSettings(settings: Settings): Settings {
  const dataDir = path.join(settings.dataDir, 'demo');
  const database = { kind: 'embedded', directory: path.join(dataDir, 'database') } as const;
  return { ...settings, dataDir, database, s3: null, oidc: null, demo: true };
}
