// Prints the server's memory during five minutes of mixed use: `npm run bench:memory`, or `-- 60` for 60 seconds.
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
import { memoryOf } from './processes.ts';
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
let actions = 0;

async function report(moment: string) {
  const { own, children } = await memoryOf(server.pid());
  console.log(
    `${moment}: ${Math.round(own)} MB, ${Math.round(children)} MB in picture processes, ${actions} actions`,
  );
}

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
  await report('Started');
  const networks = [];
  while (networks.length < CLIENTS) networks.push(await buildSampleNetwork(() => registerPerson(server.url)));
  const start = Date.now();
  setInterval(() => report(`${Math.round((Date.now() - start) / 1000)} s`), SECONDS * 100).unref();
  await Promise.all(networks.map((network) => keepUsing(network, start + SECONDS * 1000)));
} finally {
  await server.stop();
  rmSync(dataDir, { recursive: true });
}
