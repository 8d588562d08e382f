// Runs the server and the app from source, each reloading on a change.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const { values } = parseArgs({ options: { phone: { type: 'boolean' }, demo: { type: 'boolean' } } });

function addressOnLocalNetwork(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!address) throw new Error('This computer is on no network that a phone could reach.');
  return address;
}

const host = values.phone ? '0.0.0.0' : (process.env.HOST ?? '127.0.0.1');
const publicUrl =
  process.env.PUBLIC_URL ??
  `http://${values.phone ? addressOnLocalNetwork() : host}:${process.env.PORT ?? 3000}`;
const env = { ...process.env, HOST: host, PUBLIC_URL: publicUrl, EXPO_PUBLIC_SERVER_URL: publicUrl };

const children = [
  spawn(
    'node',
    [
      '--watch',
      '--watch-preserve-output',
      '--import',
      'tsx',
      'server/src/cli.ts',
      values.demo ? 'demo' : 'serve',
    ],
    {
      env,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  ),
  spawn('npm', ['run', '--workspace', 'app', 'dev'], { env, stdio: 'inherit' }),
];

const stop = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
for (const child of children) child.on('exit', stop);
