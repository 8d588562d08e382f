import { type ChildProcess, execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { SETTING_DESCRIPTIONS } from '../src/config.ts';
import { freePort, stopProcess, whenReady } from './processes.ts';

type Settings = Record<string, string>;

const BUILT_COMMAND = [process.execPath, path.join(import.meta.dirname, '../dist/cli.js')];

/** The developer's own settings, such as a real DATABASE_URL, must not reach a test. */
function environmentWith(settings: Settings) {
  const unset = Object.fromEntries(SETTING_DESCRIPTIONS.map(({ name }) => [name, '']));
  return { ...process.env, ...unset, RATE_LIMITS: 'off', ...settings };
}

/** Runs the built command to its end. */
export function runCommand(args: string[], settings: Settings = {}, [program, ...leading] = BUILT_COMMAND) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const options = { env: environmentWith(settings), timeout: 100_000 };
    const child = execFile(program, [...leading, ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
  });
}

/** The built server in a process of its own. It keeps its port when it is started again. */
export async function startServerProcess(settings: Settings, [program, ...leading] = BUILT_COMMAND) {
  const port = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const outputs = [];
  let child: ChildProcess;

  async function start() {
    child = spawn(program, leading, { env: environmentWith({ ...settings, PORT: port }) });
    outputs.push(await whenReady(child, async () => (await fetch(`${url}/health`)).ok));
  }

  await start();
  return {
    url,
    port,
    start,
    pid: () => child.pid,
    stop: (signal: NodeJS.Signals = 'SIGKILL') => stopProcess(child, signal),
    output: () => outputs.map((read) => read()).join(''),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
