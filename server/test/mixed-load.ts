// Prints the server's memory during five minutes of mixed use: `npm run bench:memory`, or `-- 60` for 60 seconds.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { api } from '@creative-network/contract';
import { apply } from './applications.ts';
import { startServerProcess } from './command.ts';
import { postJob } from './jobs.ts';
import { commentOn, like, publish } from './posts.ts';
import { buildSampleNetwork, type SampleNetwork } from './sample-network.ts';
import { registerPerson } from './people.ts';
import { openSocket } from './socket.ts';

const SECONDS = Number(process.argv[2] ?? 300);
const CLIENTS = 8;
const READS = [
  api.getFeed,
  api.getDiscovery,
  api.listJobs,
  api.listConversations,
  api.listNotifications,
  api.getBadges,
];
const UPLOADS = ['sideways-with-gps.jpg', 'panorama.jpg', 'phone.heic', 'clip-with-gps.mp4', 'resume.pdf'];

const dataDir = mkdtempSync(path.join(tmpdir(), 'creative-network-'));
const server = await startServerProcess({ DATA_DIR: dataDir });
const megabytes = () =>
  Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.pid())])) / 1024);
let actions = 0;

async function counted<Result>(action: Promise<Result>) {
  actions += 1;
  return action;
}

async function keepUsing({ owner, friend, things }: SampleNetwork, until: number) {
  for (let visit = 0; Date.now() < until; visit++) {
    const chat = await counted(openSocket(friend));
    const file = visit % 4 ? things.picture : await counted(owner.upload(UPLOADS[visit % UPLOADS.length]));
    const post = await counted(publish(owner, { mediaIds: [file.id] }));
    for (const read of READS) for (const reader of [owner, friend]) await counted(reader.call(read));
    await counted(fetch(post.media[0].url).then((response) => response.arrayBuffer()));
    await counted(like(friend, post));
    await counted(commentOn(friend, post));
    await counted(apply(friend, await counted(postJob(owner))));
    for (const text of ['Hello', 'Are you free in May?'])
      await counted(chat.say(things.conversation.id, text));
    chat.socket.close();
  }
}

try {
  console.log(`Started: ${megabytes()} MB resident`);
  const networks = [];
  while (networks.length < CLIENTS) networks.push(await buildSampleNetwork(() => registerPerson(server.url)));
  const start = Date.now();
  const report = () =>
    console.log(`${Math.round((Date.now() - start) / 1000)} s: ${megabytes()} MB, ${actions} actions`);
  setInterval(report, SECONDS * 100).unref();
  await Promise.all(networks.map((network) => keepUsing(network, start + SECONDS * 1000)));
} finally {
  await server.stop();
  rmSync(dataDir, { recursive: true });
}
