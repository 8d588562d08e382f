import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { api, LIMITS, MB, PICTURE_WIDTHS, pictureUrl } from '@creative-network/contract';
import readExif from 'exif-reader';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { inputPath, type Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { bytesAt, fileForm, makeVideo } from '../../../test/media.ts';
import { heicToPng } from '../../platform/images/heic.ts';

const server = useServer();
let me: Client;
beforeAll(async () => void (me = await server.person()));

const RED = [200, 60, 50];
const QUADRANTS = [RED, [60, 160, 90], [50, 90, 190], [230, 200, 70]];
const input = (name: string) => readFile(inputPath(name));
const send = (bytes: Buffer, name = 'file') => me.attempt(api.uploadMedia, { body: fileForm(bytes, name) });
const upload = async (bytes: Buffer | Promise<Buffer>, name = 'file') =>
  me.call(api.uploadMedia, { body: fileForm(await bytes, name) });
const everySize = (url: string) =>
  Promise.all([url, ...PICTURE_WIDTHS.map((width) => pictureUrl(url, width))].map(bytesAt));
const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#c83c32' } });
const uploadCount = async () => (await server.ctx.db.selectFrom('media').select('id').execute()).length;
const scratch = () => readdir(path.join(server.ctx.config.dataDir, 'scratch'));

/** The centre of each quarter, as a viewer that ignores tags and profiles would show it. */
async function quarters(picture: Buffer) {
  const { data, info } = await sharp(picture, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [
    [1, 1],
    [3, 1],
    [1, 3],
    [3, 3],
  ].map(([x, y]) => {
    const at =
      (Math.floor((y * info.height) / 4) * info.width + Math.floor((x * info.width) / 4)) * info.channels;
    return [...data.subarray(at, at + info.channels)];
  });
}

async function expectTheFourColours(url: string) {
  for (const picture of await everySize(url)) {
    const errors = (await quarters(picture)).flatMap((colour, quarter) =>
      QUADRANTS[quarter].map((channel, index) => Math.abs(colour[index] - channel)),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(4);
  }
}

describe('pictures', () => {
  test.each(['sideways-with-gps.jpg', 'adobe-rgb.jpg', 'sixteen-bit.png', 'phone.heic', 'png-named.JPG'])(
    '%s is upright and true in colour at every size',
    async (name) => {
      const media = await me.upload(name);
      expect(media).toMatchObject({ kind: 'image', mime: 'image/jpeg', width: 600, height: 400 });
      await expectTheFourColours(media.url);
    },
  );

  const VARIANTS = {
    '16-bit Display P3': (image) => image.toColourspace('rgb16').withIccProfile('p3').png(),
    'Display P3': (image) => image.withIccProfile('p3').jpeg({ quality: 100 }),
    AVIF: (image) => image.avif({ quality: 90, effort: 0 }),
    TIFF: (image) => image.tiff({ compression: 'lzw' }),
    WebP: (image) => image.webp({ lossless: true }),
  };
  test.each(Object.entries(VARIANTS))('so is %s', async (_name, convert) => {
    await expectTheFourColours((await upload(convert(sharp(inputPath('png-named.JPG'))).toBuffer())).url);
  });

  test("a HEIC's colour profile goes along with its pixels", async () => {
    const { icc } = await sharp(inputPath('adobe-rgb.jpg')).metadata();
    const png = await heicToPng(inputPath('phone.heic'), {
      ...(await sharp(inputPath('phone.heic')).metadata()),
      icc,
    });
    expect((await sharp(png).metadata()).icc).toEqual(icc);
    // The same numbers mean a stronger red in the wider space.
    const [[red]] = await quarters(await bytesAt((await upload(png)).url));
    expect(red).toBeGreaterThan(RED[0] + 20);
  });

  test('takes print files and greyscale', async () => {
    const print = await upload(plain(64, 64).toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer());
    const [[red, green, blue]] = await quarters(await bytesAt(print.url));
    expect([red > 170, green < 90, blue < 90]).toEqual([true, true, true]);
    const grey = await upload(plain(1, 1).toColourspace('b-w').ensureAlpha(0.5).png().toBuffer());
    expect(grey).toMatchObject({ width: 1, height: 1, mime: 'image/webp' });
  });

  test('drops position and serial number, and keeps the copyright', async () => {
    for (const picture of await everySize((await me.upload('sideways-with-gps.jpg')).url)) {
      const tags = readExif((await sharp(picture).metadata()).exif);
      expect([tags.Image.Copyright, tags.GPSInfo, picture.includes('SN0001')]).toEqual([
        expect.stringContaining('Sample Studio'),
        undefined,
        false,
      ]);
    }
  });

  test('keeps transparency', async () => {
    for (const picture of await everySize((await me.upload('transparent.png')).url)) {
      expect((await quarters(picture)).map((colour) => colour[3])).toEqual([255, 255, 255, 0]);
    }
  });

  test('an animation moves when opened, and rests in a tile', async () => {
    const [opened, ...stills] = await everySize((await me.upload('animated.gif')).url);
    const { pages, delay } = await sharp(opened).metadata();
    expect({ pages, delay }).toEqual({
      pages: 3,
      delay: (await sharp(inputPath('animated.gif')).metadata()).delay,
    });
    for (const still of stills) expect((await sharp(still).metadata()).pages).toBeUndefined();
  });

  test('a very long or tall picture is whole when opened, and its still fills a tile', async () => {
    const panorama = await me.upload('panorama.jpg');
    expect(await sharp(await bytesAt(panorama.url)).metadata()).toMatchObject({ width: 8000, height: 500 });
    expect(await sharp(await bytesAt(pictureUrl(panorama.url, 640))).metadata()).toMatchObject({
      width: 640,
      height: 213,
    });
    await expectTheFourColours(panorama.url);

    const strip = await upload(plain(200, 20_000).png().toBuffer());
    expect(strip).toMatchObject({ width: 160, height: 16_000 });
    expect(await sharp(await bytesAt(pictureUrl(strip.url, 640))).metadata()).toMatchObject({
      width: 160,
      height: 480,
    });
  });

  test('has a placeholder of its own colour', async () => {
    const { placeholder } = await upload(plain(300, 200).png().toBuffer());
    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(placeholder, 'base64'));
    [r, g, b].forEach((share, index) => expect(Math.abs(share * 255 - RED[index])).toBeLessThan(12));
  });
});

describe('videos', () => {
  test('lose their position, and start with their index', async () => {
    const tagsOf = (bytes: Buffer) =>
      new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }).getMetadataTags();
    const media = await me.upload('clip-with-gps.mp4');
    expect(media).toMatchObject({
      kind: 'video',
      width: 600,
      height: 400,
      durationSec: 2,
      placeholder: null,
    });
    const [original, served] = [await input('clip-with-gps.mp4'), await bytesAt(media.url)];
    const POSITION = /loci|©xyz|ISO6709/;
    expect([POSITION.test(original.toString('latin1')), POSITION.test(served.toString('latin1'))]).toEqual([
      true,
      false,
    ]);
    expect(Object.keys((await tagsOf(served)).raw ?? {})).toEqual([]);
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
  });

  test("a phone's turned MOV, with sound, stays turned and keeps its sound", async () => {
    const media = await upload(makeVideo({ format: 'mov', rotation: 90, sound: true }), 'IMG_0001.MOV');
    expect(media).toMatchObject({ mime: 'video/mp4', name: 'IMG_0001.mp4', width: 400, height: 600 });
    const served = new Input({ source: new BufferSource(await bytesAt(media.url)), formats: ALL_FORMATS });
    expect((await served.getTracks()).map(({ type }) => type)).toEqual(['video', 'audio']);
  });

  test('answer ranges', async () => {
    const { url, sizeBytes } = await me.upload('clip-with-gps.mp4');
    const whole = await bytesAt(url);
    const ask = (range: string) => fetch(url, { headers: { range } });
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, sizeBytes - 1],
      ['-10', sizeBytes - 10, sizeBytes - 1],
      ['5-99999999', 5, sizeBytes - 1],
    ] as const) {
      const response = await ask(`bytes=${range}`);
      expect([response.status, response.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/${sizeBytes}`,
      ]);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(whole.subarray(start, end + 1));
    }
    expect((await ask(`bytes=${sizeBytes}-`)).status).toBe(416);
    expect((await ask('lines=1-2')).status).toBe(200);
  });

  test('take a poster from their owner only', async () => {
    const { id, url } = await me.upload('clip-with-gps.mp4');
    expect((await fetch(pictureUrl(url, 400))).status).toBe(404);
    const poster = { params: { id }, body: fileForm(await input('png-named.JPG'), 'poster.png') };
    expect((await (await server.person()).attempt(api.uploadPoster, poster)).status).toBe(404);
    expect((await me.call(api.uploadPoster, poster)).placeholder).toEqual(expect.any(String));
    expect(await sharp(await bytesAt(pictureUrl(url, 400))).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
    });
  });
});

describe('documents', () => {
  test.each([
    ['resume.pdf', 'resume.pdf'],
    ['R%C3%A9sum%C3%A9%202027.PDF', 'Résumé 2027.pdf'],
    ['100% 履歴書.pdf', '100% 履歴書.pdf'],
    ['..\\..\\run\u202Efdp.exe', 'runfdp.exe.pdf'],
    ['.pdf', 'file.pdf'],
  ])('%s is kept as %s', async (given, name) => {
    const media = await upload(input('resume.pdf'), given);
    expect(media).toMatchObject({ kind: 'document', mime: 'application/pdf', name });
    const response = await fetch(media.url);
    expect(decodeURIComponent(response.headers.get('content-disposition').replace('100% ', ''))).toContain(
      name,
    );
    expect(Buffer.from(await response.arrayBuffer())).toEqual(await input('resume.pdf'));
  });
});

describe('refusals', () => {
  const padded = async (name: string, bytes: number) => Buffer.concat([await input(name)], bytes + 1);
  const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
  const CASES: Record<string, [() => Promise<Buffer> | Buffer, number, string]> = {
    'a long video': [() => input('181-seconds.mp4'), 413, '3 minutes'],
    'a picture cut short': [() => input('cut-short.jpg'), 400, 'damaged'],
    'a picture cut off in its pixels': [async () => firstHalf(await input('panorama.jpg')), 400, 'damaged'],
    'a HEIC cut short': [async () => firstHalf(await input('phone.heic')), 400, 'damaged'],
    'a video cut short': [async () => firstHalf(await makeVideo({ seconds: 20, bytes: MB })), 400, 'damaged'],
    'a PDF cut short': [async () => firstHalf(await input('resume.pdf')), 400, 'damaged'],
    'a large PDF': [() => padded('resume.pdf', LIMITS.documentBytes), 413, '25 MB'],
    'a large picture': [() => padded('png-named.JPG', LIMITS.imageBytes), 413, '50 MB'],
    'too many pixels': [
      async () => withStatedSize(await input('adobe-rgb.jpg'), 11_000),
      413,
      '120 megapixels',
    ],
    SVG: [() => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'JPEG'],
    'an empty file': [() => Buffer.alloc(0), 400, 'empty'],
  };

  /** Changes what a JPEG's header says, since making so many pixels would take seconds. */
  async function withStatedSize(jpeg: Buffer, side: number) {
    const bare = await sharp(jpeg).jpeg().toBuffer();
    const frame = bare.indexOf(Buffer.from([0xff, 0xc0]));
    bare.writeUInt16BE(side, frame + 5);
    bare.writeUInt16BE(side, frame + 7);
    return bare;
  }

  test.each(Object.entries(CASES))(
    '%s, naming the cause and keeping nothing',
    async (_name, [make, status, words]) => {
      const before = await uploadCount();
      expect(await send(await make(), 'photo.jpg')).toMatchObject({
        status,
        body: { message: expect.stringContaining(words) },
      });
      expect([await uploadCount(), await scratch()]).toEqual([before, []]);
    },
  );

  test('a body with no file, or under another name', async () => {
    const misnamed = new FormData();
    misnamed.set('photo', new Blob([await input('resume.pdf')]), 'resume.pdf');
    for (const body of [misnamed, new FormData(), {}, undefined]) {
      expect(await me.attempt(api.uploadMedia, { body })).toMatchObject({
        status: 400,
        body: { fields: { file: expect.any(String) } },
      });
    }
  });

  function beginUpload(length: number) {
    const headers = {
      ...me.headers,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': length,
    };
    const sending = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => undefined);
    sending.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n' +
        ' '.repeat(9_000),
    );
    return sending;
  }

  test('a body past 200 MB, before it is sent', async () => {
    const sending = beginUpload(300 * MB);
    expect(
      await new Promise((resolve) => sending.on('response', ({ statusCode }) => resolve(statusCode))),
    ).toBe(413);
    sending.destroy();
  });

  test('an upload that is cut off leaves nothing', async () => {
    const before = await uploadCount();
    const sending = beginUpload(MB);
    await expect.poll(scratch).toHaveLength(1);
    sending.destroy();
    await expect.poll(scratch).toEqual([]);
    expect(await uploadCount()).toBe(before);
  });

  test('a failed write says to try again, and trying again works', async () => {
    const before = await uploadCount();
    vi.spyOn(server.ctx.files, 'put').mockRejectedValueOnce(new Error('No space left'));
    vi.spyOn(server.ctx.log, 'error').mockReturnValueOnce();
    expect(await send(await input('adobe-rgb.jpg'))).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    expect(await uploadCount()).toBe(before);
    expect((await send(await input('adobe-rgb.jpg'))).status).toBe(201);
  });

  test('an account past 5 GB, even when uploads race', async () => {
    const hoarder = await server.person();
    const ids = await Promise.all([1, 2, 3, 4].map(async () => (await hoarder.upload('resume.pdf')).id));
    const almostAll = (LIMITS.accountUploadBytes - 1_000) / ids.length;
    await server.ctx.db.updateTable('media').set({ size_bytes: almostAll }).where('id', 'in', ids).execute();
    const body = fileForm(await input('resume.pdf'), 'resume.pdf');
    const answers = await Promise.all([1, 2, 3].map(() => hoarder.attempt(api.uploadMedia, { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
    expect(answers.find(({ status }) => status === 413).body.message).toContain('5 GB');
  });
});
