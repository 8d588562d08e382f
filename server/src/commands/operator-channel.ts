import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Print } from '../backup/progress.ts';
import type { Context } from '../context.ts';
import { hashToken } from '../modules/accounts/sessions.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { runOperation } from './operations.ts';

type Answer = { line: string } | { failure: string } | { done: true };

const HOST = '127.0.0.1';
const keyFile = (dataDir: string): string => path.join(dataDir, 'operator.json');

/**
 * Only one process can open the embedded database, so the server runs the operator's commands for them.
 * It listens on a loopback port of its own, for whoever can read the key in the data folder.
 * Returns the function that closes it, once running commands have ended.
 */
export async function openOperatorChannel(ctx: Context): Promise<() => Promise<void>> {
  const key = randomBytes(32).toString('base64url');
  const server = createServer(({ headers, url = '' }, response) => {
    if (!timingSafeEqual(hashToken(headers.authorization ?? ''), hashToken(key)))
      return response.writeHead(403).end();
    const { pathname, searchParams } = new URL(url, `http://${HOST}`);
    const command = pathname.slice(1);
    const send = (answer: Answer): void => void response.write(`${JSON.stringify(answer)}\n`);
    ctx.log.info({ command }, "running an operator's command");
    void runOperation(ctx, command, searchParams.get('argument') ?? '', (line) => send({ line }))
      .then(
        () => send({ done: true }),
        (error: Error) => send({ failure: error.message }),
      )
      .finally(() => response.end());
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(keyFile(ctx.config.dataDir), JSON.stringify({ port, key }), { mode: 0o600 });

  return async () => {
    await rm(keyFile(ctx.config.dataDir), { force: true });
    await once(server.close(), 'close');
  };
}

async function send(dataDir: string, command: string, argument: string): Promise<IncomingMessage> {
  const { port, key } = JSON.parse(await readFile(keyFile(dataDir), 'utf8')) as { port: number; key: string };
  const address = `http://${HOST}:${port}/${command}?${new URLSearchParams({ argument })}`;
  const sent = request(address, { method: 'POST', headers: { authorization: key }, agent: false }).end();
  return ((await once(sent, 'response')) as [IncomingMessage])[0];
}

export async function runInServer(
  dataDir: string,
  command: string,
  argument: string,
  print: Print,
): Promise<void> {
  const response = await send(dataDir, command, argument).catch(() => undefined);
  if (response?.statusCode !== 200) {
    throw new OperatorError(
      `Another command or a starting server is using ${dataDir}. Try again in a moment.`,
    );
  }
  for await (const text of createInterface(response)) {
    const answer = JSON.parse(text) as Answer;
    if ('done' in answer) return;
    if ('failure' in answer) throw new OperatorError(answer.failure);
    print(answer.line);
  }
  throw new OperatorError('The server stopped before the command had finished.');
}
