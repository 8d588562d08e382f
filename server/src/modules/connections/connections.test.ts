import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { block, connect, connectionIdsOf, request } from '../../../test/network.ts';
import { DAY } from '../../platform/clock.ts';

const server = useServer();
const two = () => Promise.all([server.person(), server.person()]);
const ask = (from, to, extra = {}) =>
  from.attempt(api.requestConnection, { body: { addresseeId: to.id, ...extra } });
const noticeTypes = async (client) => (await client.all(api.listNotifications)).map(({ type }) => type);

describe('requests', () => {
  it('acceptance check 4: once B accepts, both list each other', async () => {
    const [a, b] = await two();
    const { id } = await request(a, b);
    expect(await connectionIdsOf(a, 'outgoing')).toEqual([b.id]);
    expect(await connectionIdsOf(b, 'incoming')).toEqual([a.id]);
    expect(await connectionIdsOf(a)).toEqual([]);
    expect(await noticeTypes(b)).toEqual(['connection_request']);

    const accepted = await b.call(api.acceptConnection, { params: { id } });
    expect(accepted).toMatchObject({ status: 'accepted', requesterId: a.id, addresseeId: b.id });
    expect(await b.call(api.acceptConnection, { params: { id } })).toEqual(accepted);
    expect(await connectionIdsOf(a)).toEqual([b.id]);
    expect(await connectionIdsOf(b)).toEqual([a.id]);
    expect(await noticeTypes(a)).toEqual(['connection_accepted']);
    expect(await noticeTypes(b)).toEqual([]);
  });

  it('makes one connection of crossing requests, even when they race', async () => {
    const [a, b] = await two();
    const replies = await Promise.all([request(a, b), request(b, a)]);
    expect(replies[0].id).toBe(replies[1].id);
    expect(await connectionIdsOf(a)).toEqual([b.id]);
    expect((await ask(a, b)).body.message).toBe('You are already connected');
  });

  it('repeats a retried request, and refuses a second one or one to yourself', async () => {
    const [a, b] = await two();
    const retry = { clientId: crypto.randomUUID() };
    expect((await ask(a, b, retry)).body).toEqual((await ask(a, b, retry)).body);
    expect((await ask(a, b)).status).toBe(409);
    expect((await ask(a, a)).status).toBe(400);
    expect((await ask(a, await a.studio())).status).toBe(400);
    expect((await ask(a, { id: crypto.randomUUID() })).status).toBe(404);
  });

  it('lets only the recipient answer and only the sender withdraw', async () => {
    const [a, b] = await two();
    const params = { id: (await request(a, b)).id };
    expect((await a.attempt(api.acceptConnection, { params })).status).toBe(403);
    expect((await b.attempt(api.withdrawConnection, { params })).status).toBe(403);
    expect((await b.attempt(api.removeConnection, { params })).status).toBe(409);
    expect((await (await b.studio()).attempt(api.acceptConnection, { params })).status).toBe(404);

    await a.call(api.withdrawConnection, { params });
    expect(await noticeTypes(b)).toEqual([]);
    expect((await b.attempt(api.acceptConnection, { params })).body.message).toBe(
      'This request was already withdrawn',
    );
    expect((await ask(a, b)).status).toBe(201);
  });

  it('makes only the declined requester wait 30 days', async () => {
    const [a, b] = await two();
    await b.call(api.declineConnection, { params: { id: (await request(a, b)).id } });
    expect((await ask(a, b)).body.message).toBe('You can send another request in 30 days');
    await b.call(api.withdrawConnection, { params: { id: (await request(b, a)).id } });

    server.clock.advance(29.5 * DAY);
    expect((await ask(a, b)).body.message).toBe('You can send another request in 1 day');
    server.clock.advance(0.5 * DAY);
    expect((await ask(a, b)).status).toBe(201);
  });

  it('pages and searches connections in both directions, and removes one from either side', async () => {
    const me = await server.person();
    const others = [];
    for (const [index, displayName] of ['Ana', 'Bo', 'Zoë Ray', 'Di', 'Ed'].entries()) {
      others.push(await server.person({ displayName }));
      server.clock.advance(1000);
      await (index % 2 ? connect(me, others[index]) : connect(others[index], me));
    }
    expect(await connectionIdsOf(me)).toEqual(others.map(({ id }) => id).reverse());

    const { items } = await me.call(api.listConnections, { query: { q: 'zoe' } });
    expect(items.map(({ profile }) => profile.displayName)).toEqual(['Zoë Ray']);
    await me.call(api.removeConnection, { params: { id: items[0].id } });
    expect(await connectionIdsOf(others[2])).toEqual([]);
    expect(await connectionIdsOf(me)).toHaveLength(4);
  });
});

describe('suggestions', () => {
  const network = useServer();

  it('pages in the order of a plain reference: mutuals, shared disciplines, newest', async () => {
    const size = 24;
    const seeded = { seed: 7, numRuns: size };
    const crafts = fc.sample(fc.subarray(['film', 'music', 'design', 'Puppetry']), seeded);
    const people = [];
    for (const disciplines of crafts) {
      network.clock.advance(1000);
      people.push(await network.person({ disciplines }));
    }
    const friends = people.map(() => new Set<number>());
    const index = fc.noBias(fc.nat(size - 1));
    for (const [a, b] of fc.sample(fc.tuple(index, index), { ...seeded, numRuns: 40 })) {
      if (a === b || friends[a].has(b)) continue;
      await connect(people[a], people[b]);
      friends[a].add(b);
      friends[b].add(a);
    }

    for (const [me, client] of people.entries()) {
      const expected = people
        .map((other, them) => ({
          them,
          id: other.id,
          mutuals: [...friends[me]].filter((friend) => friends[them].has(friend)).length,
          shared: crafts[them].filter((craft) => crafts[me].includes(craft)),
        }))
        .filter(({ them }) => them !== me && !friends[me].has(them))
        .sort((x, y) => y.mutuals - x.mutuals || y.shared.length - x.shared.length || y.them - x.them);
      const listed = await client.all(api.listSuggestions, { query: { limit: 2 + (me % 5) } });
      expect(listed.map((each) => [each.profile.id, each.mutualCount, each.sharedDisciplines])).toEqual(
        expected.map((each) => [each.id, each.mutuals, each.shared]),
      );
    }
  });

  it('leaves out own, asked, asking, declined and blocked profiles', async () => {
    const [me, asked, asking, declined, blocked, blocking, stranger] = await Promise.all(
      Array.from({ length: 7 }, () => network.person()),
    );
    const studio = await me.studio();
    await request(me, asked);
    await request(asking, me);
    await declined.call(api.declineConnection, { params: { id: (await request(me, declined)).id } });
    await block(me, blocked);
    await block(blocking, studio);

    const ids = (await me.all(api.listSuggestions)).map(({ profile }) => profile.id);
    expect(ids).toContain(stranger.id);
    for (const left of [me, studio, asked, asking, declined, blocked, blocking])
      expect(ids).not.toContain(left.id);
  });
});
