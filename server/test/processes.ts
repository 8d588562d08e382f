import { type ChildProcess, execFile } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export const freePort = async () => (await freePorts(1))[0];

const hasEnded = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null;

/** Signals a process that we started, waits for it to end, and returns its exit code. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (!hasEnded(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child.exitCode;
}

/** Collects what a process prints, and polls `probe` until it succeeds. Fails with that output if it never does. */
export async function whenReady(child: ChildProcess, probe: () => Promise<unknown>) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  await once(child, 'spawn');
  const deadline = Date.now() + 100_000;
  while (!(await probe().catch(() => false))) {
    if (hasEnded(child) || Date.now() > deadline) {
      await stopProcess(child, 'SIGKILL');
      throw new Error(`${child.spawnargs.join(' ')} did not start:\n${output}`);
    }
    await sleep(50);
  }
  return () => output;
}

/** Resident memory, in MB. */
export interface Memory {
  own: number;
  /** Of the processes that it started, together. */
  children: number;
}

export async function memoryOf(pid: number): Promise<Memory> {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  const memory = { own: 0, children: 0 };
  for (const line of stdout.trim().split('\n')) {
    const [id, parent, kilobytes = 0] = line.trim().split(/\s+/).map(Number);
    if (id === pid) memory.own += kilobytes / 1024;
    if (parent === pid) memory.children += kilobytes / 1024;
  }
  return memory;
}
