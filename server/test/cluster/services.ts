import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import { freePort, freePorts, stopProcess, whenReady } from '../processes.ts';

// Where Debian keeps PostgreSQL's server programs, and where .ci/run installs SeaweedFS.
const PROGRAM_FOLDERS = [
  '/usr/lib/postgresql/15/bin',
  path.join(import.meta.dirname, '../../../.cache/seaweedfs/bin'),
];
const env = { ...process.env, PATH: [...PROGRAM_FOLDERS, process.env.PATH].join(path.delimiter) };

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(folder: string) {
  if (process.getuid?.() !== 0) return {};
  const nobody = 65_534;
  chownSync(folder, nobody, nobody);
  return { uid: nobody, gid: nobody };
}

export async function startPostgres(tuning = ['fsync=off']) {
  const folder = mkdtempSync(path.join(tmpdir(), 'postgres-'));
  const options = { env, cwd: folder, ...unprivilegedOwner(folder) };
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = ['listen_addresses=127.0.0.1', `port=${port}`, 'unix_socket_directories=', ...tuning];
  execFileSync(
    'initdb',
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N'],
    options,
  );

  let child: ChildProcess;
  async function start() {
    child = spawn('postgres', ['-D', folder, ...settings.flatMap((setting) => ['-c', setting])], options);
    await whenReady(child, async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
      return true;
    });
  }
  /** PostgreSQL's immediate shutdown: no checkpoint, so the next start recovers from the log. */
  const crash = () => stopProcess(child, 'SIGQUIT');

  await start();
  return { url, start, crash, stop: () => crash().then(() => rmSync(folder, { recursive: true })) };
}

export async function startObjectStorage() {
  const folder = mkdtempSync(path.join(tmpdir(), 'seaweedfs-'));
  const [accessKeyId, secretAccessKey, bucket] = ['test-key', 'test-secret', 'media'];
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = await freePorts(8);
  const parts = ['s3', 'master', 'volume', 'filer'];
  const portFlags = parts.flatMap((part, index) => [
    `-${part}.port=${ports[2 * index]}`,
    `-${part}.port.grpc=${ports[2 * index + 1]}`,
  ]);
  const flags = `-dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -s3 -s3.config=s3.json -s3.port.iceberg=0
    -s3.localSocket=s3.sock -filer.localSocket=filer.sock -master.telemetry=false -master.peers=none
    -master.volumeSizeLimitMB=256 -volume.max=40 -volume.minFreeSpace=0`.split(/\s+/);
  const child = spawn('weed', ['server', ...flags, ...portFlags], { cwd: folder, env });

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  await whenReady(child, async () => {
    await client.fetch(`${endpoint}/${bucket}`, { method: 'PUT' });
    return (await client.fetch(`${endpoint}/${bucket}/ready`, { method: 'PUT', body: 'x'.repeat(2000) })).ok;
  });
  await client.fetch(`${endpoint}/${bucket}/ready`, { method: 'DELETE' });

  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    async stop() {
      await stopProcess(child, 'SIGKILL');
      const sockets = parts.map((part, index) => `/tmp/seaweedfs-${part}-grpc-${ports[2 * index + 1]}.sock`);
      for (const left of [folder, ...sockets]) rmSync(left, { recursive: true, force: true });
    },
  };
}
