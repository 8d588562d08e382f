import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@creative-network/contract';
import { expect } from 'vitest';
import { Client } from '../client.ts';
import { connect } from '../network.ts';
import { publish } from '../posts.ts';
import { registerPerson } from '../people.ts';
import { openSocket } from '../socket.ts';

/** The same session and profile, through another server. */
export const through = (url: string, { token, id }: Client) => new Client(url, token, id);

export async function connectedPair(url: string) {
  const [author, reader] = [await registerPerson(url), await registerPerson(url)];
  await connect(author, reader);
  const conversation = await author.call(api.openConversation, { body: { profileId: reader.id } });
  return { author, reader, conversation };
}

/** What an app retries: no answer, a closed socket, or 503. Anything else is a fault of the server's. */
const OUTAGE =
  /fetch failed|terminated|ECONN|socket hang up|socket closed|answered 503|response: 503|unavailable/;

/**
 * Writes posts, comments, likes, messages and uploads without pause, each retried with its clientId until it is
 * acknowledged, through whichever of the servers answers.
 */
export async function startWriters(...urls: string[]) {
  const pair = await connectedPair(urls[0]);
  const { author, reader, conversation } = pair;
  const topic = await publish(reader);
  let chat;

  const writes = {
    posts: async (caller: Client, clientId: string) => (await publish(caller, { clientId })).id,
    comments: async (caller: Client, clientId: string) =>
      (await caller.call(api.createComment, { params: { id: topic.id }, body: { clientId, text: 'Yes' } }))
        .id,
    async likes(caller: Client, clientId: string) {
      const { id } = await publish(through(caller.url, reader), { clientId });
      await caller.call(api.likePost, { params: { id } });
      return id;
    },
    async messages(caller: Client, clientId: string) {
      if (chat?.socket.readyState !== 1) chat = await openSocket(caller);
      const answer = await chat.say(conversation.id, 'Hello', { clientId });
      if (answer.type !== 'message.ack') throw new Error(JSON.stringify(answer));
      return answer.id;
    },
    uploads: async (caller: Client) => (await caller.upload('resume.pdf')).id,
  };
  const acknowledged = Object.fromEntries(Object.keys(writes).map((kind) => [kind, []]));
  let retries = 0;
  let stopping = false;

  async function keepWriting([kind, write]) {
    while (!stopping) {
      const clientId = randomUUID();
      for (let attempt = 0; ; attempt++, retries++) {
        try {
          acknowledged[kind].push(await write(through(urls[attempt % urls.length], author), clientId));
          break;
        } catch (error) {
          if (!OUTAGE.test(error.message)) throw error;
          await sleep(50);
        }
      }
    }
  }
  const writing = Promise.all(Object.entries(writes).map(keepWriting));

  /** Waits until every kind of write has been acknowledged again. */
  async function progress(count = 3) {
    const goals = Object.values(acknowledged).map((ids) => [ids, ids.length + count]);
    while (goals.some(([ids, goal]) => ids.length < goal)) await Promise.race([sleep(5), writing]);
  }

  async function stopAndVerify(url = urls[0]) {
    stopping = true;
    await writing;
    chat.socket.close();
    const caller = through(url, author);
    const list = (endpoint, id?: string) => caller.all(endpoint, { params: { id }, query: { limit: 50 } });
    const idsOf = (items) => items.map(({ id }) => id).sort();

    expect(retries, 'the fault interrupted some write').toBeGreaterThan(0);
    expect(idsOf(await list(api.listProfilePosts, author.id))).toEqual(acknowledged.posts.toSorted());
    expect(idsOf(await list(api.listComments, topic.id))).toEqual(acknowledged.comments.toSorted());
    expect((await caller.call(api.getPost, { params: { id: topic.id } })).commentCount).toBe(
      acknowledged.comments.length,
    );
    const liked = (await list(api.listProfilePosts, reader.id)).filter(({ id }) => id !== topic.id);
    expect(idsOf(liked)).toEqual(acknowledged.likes.toSorted());
    expect(liked.filter(({ likeCount }) => likeCount !== 1)).toEqual([]);
    const history = (await list(api.listMessages, conversation.id)).sort((a, b) => a.sequence - b.sequence);
    expect(history.map(({ id }) => id)).toEqual(acknowledged.messages);
    for (const id of acknowledged.uploads) {
      const { pathname, search } = new URL((await caller.call(api.getMedia, { params: { id } })).url);
      expect(await (await fetch(url + pathname + search)).text()).toMatch(/^%PDF.*%%EOF/s);
    }
    console.info(`${Object.values(acknowledged).flat().length} acknowledged writes, each there once`);
  }

  return { ...pair, acknowledged, progress, stopAndVerify };
}
