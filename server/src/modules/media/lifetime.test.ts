import { existsSync, statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { api, pictureUrl } from '@creative-network/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { DAY, HOUR } from '../../platform/clock.ts';
import { fileKeys } from './keys.ts';

const server = useServer();
beforeEach(() => server.clock.set(new Date()));

const statusOf = async (url: string) => (await fetch(url)).status;
const lasting = (id: string) => `${server.url}/files/${id}`;
const sweep = () => server.runTask('sweep-uploads');

async function storedFiles(mediaId: string) {
  const files = await Promise.all(fileKeys(mediaId).map((key) => server.ctx.files.read(key)));
  return files.filter(Boolean).length;
}

async function posted(groupId?: string, author?) {
  author ??= await server.person();
  const upload = await author.upload();
  const post = await author.call(api.createPost, { body: { mediaIds: [upload.id], groupId } });
  return { author, upload, post };
}

test("stored files are closed to the machine's other users", async () => {
  await (await server.person()).upload();
  expect(statSync(path.join(server.ctx.config.dataDir, 'media')).mode & 0o777).toBe(0o700);
});

describe('links', () => {
  test("a new upload is its owner's alone, for an hour at a time", async () => {
    const owner = await server.person();
    const { id, url } = await owner.upload();
    expect([await statusOf(url), await statusOf(lasting(id))]).toEqual([200, 404]);
    expect(await statusOf(url.replace(/expires=\d/, 'expires=9'))).toBe(404);
    expect((await (await server.person()).attempt(api.getMedia, { params: { id } })).status).toBe(404);

    server.clock.advance(HOUR);
    expect(await statusOf(url)).toBe(404);
    expect(await statusOf((await owner.call(api.getMedia, { params: { id } })).url)).toBe(200);
  });

  test('a public one works until its last holder goes', async () => {
    const { author, upload, post } = await posted();
    const { url } = post.media[0];
    const item = await author.call(api.addGalleryItem, { body: { mediaId: upload.id } });
    await author.call(api.deletePost, { params: { id: post.id } });
    await sweep();
    const response = await fetch(url);
    expect([response.status, response.headers.get('cache-control')]).toEqual([
      200,
      expect.stringMatching(/^private, max-age/),
    ]);

    await author.call(api.deleteGalleryItem, { params: { id: item.id } });
    expect(await Promise.all([url, pictureUrl(url, 160), upload.url].map(statusOf))).toEqual([404, 404, 404]);
  });

  test('a private one is checked on every use, and ends with access', async () => {
    const [admin, member] = [await server.person(), await server.person()];
    const group = await makeGroup(admin, { privacy: 'private' }, [member]);
    const { upload, post } = await posted(group.id, admin);
    const { url } = (await member.call(api.getPost, { params: { id: post.id } })).media[0];
    const { headers } = await fetch(url);
    const revalidate = async () =>
      (await fetch(url, { headers: { 'if-none-match': headers.get('etag') } })).status;
    expect([headers.get('cache-control'), await revalidate()]).toEqual(['private, no-cache', 304]);
    const others = [lasting(upload.id), url.replace(member.id, admin.id), url.replace(/&reader=.*/, '')];
    expect(await Promise.all(others.map(statusOf))).toEqual([404, 404, 404]);

    await admin.call(api.removeGroupMember, { params: { id: group.id, profileId: member.id } });
    expect([await statusOf(url), await revalidate()]).toEqual([404, 404]);
  });

  test('none works while the account is being deleted', async () => {
    const author = await (await server.signIn('leaving')).addProfile();
    const { upload } = await posted(undefined, author);
    await author.call(api.deleteAccount);
    expect([await statusOf(lasting(upload.id)), await statusOf(upload.url)]).toEqual([404, 404]);
    await server.signIn('leaving');
    expect(await statusOf(lasting(upload.id))).toBe(200);
  });
});

describe('the sweep', () => {
  test('keeps what was never attached for 30 days, and what is attached for good', async () => {
    const { author, upload } = await posted();
    const loose = await author.upload();
    server.clock.advance(30 * DAY - 1);
    await sweep();
    expect(await storedFiles(loose.id)).toBe(4);
    server.clock.advance(1);
    await sweep();
    expect([await storedFiles(loose.id), await storedFiles(upload.id)]).toEqual([0, 4]);
    expect((await author.attempt(api.createPost, { body: { mediaIds: [loose.id] } })).body.message).toContain(
      'Add it again',
    );
  });

  test('keeps what an edit kept, and removes what it dropped', async () => {
    const { author, upload, post } = await posted();
    const edit = (mediaIds: string[]) =>
      author.call(api.updatePost, { params: { id: post.id }, body: { text: 'Edited', mediaIds } });
    await edit([upload.id]);
    await sweep();
    expect(await storedFiles(upload.id)).toBe(4);
    await edit([]);
    await sweep();
    expect(await storedFiles(upload.id)).toBe(0);
  });

  test("removes a purged account's files, and resumes when interrupted", async () => {
    const { upload } = await posted(undefined, await (await server.signIn('purged')).addProfile());
    await server.ctx.db.deleteFrom('accounts').where('provider_subject', '=', 'purged').execute();
    vi.spyOn(server.ctx.files, 'remove').mockRejectedValueOnce(new Error('Store down'));
    await expect(sweep()).rejects.toThrow('Store down');
    expect(await storedFiles(upload.id)).toBeGreaterThan(0);
    await sweep();
    expect(await storedFiles(upload.id)).toBe(0);
  });

  test('removes, after a day, what a failed upload or a dead process left', async () => {
    const put = vi.spyOn(server.ctx.files, 'put').mockRejectedValueOnce(new Error('No space left'));
    await expect((await server.person()).upload()).rejects.toThrow('503');
    const mediaId = put.mock.calls[0][0].split('.')[0];
    const abandoned = path.join(server.ctx.config.dataDir, 'scratch', 'abandoned');
    await mkdir(abandoned);

    await sweep();
    expect([await storedFiles(mediaId), existsSync(abandoned)]).toEqual([3, true]);
    server.clock.advance(DAY + HOUR);
    await sweep();
    expect([await storedFiles(mediaId), existsSync(abandoned)]).toEqual([0, false]);
  });
});
