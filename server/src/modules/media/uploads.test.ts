import { readFile } from 'node:fs/promises';
import { api, PICTURE_WIDTHS, pictureUrl } from '@creative-network/contract';
import { expect, test } from 'vitest';
import sharp from 'sharp';
import { useServer } from '../../../test/harness.ts';
const server = useServer();
test('x', async () => {
  const me = await server.person();
  for (const f of ['sideways-with-gps.jpg','adobe-rgb.jpg','sixteen-bit.png','phone.heic','png-named.JPG','transparent.png','animated.gif','panorama.jpg','clip-with-gps.mp4','resume.pdf','181-seconds.mp4','cut-short.jpg']) {
    try { const m = await me.upload(f); const r = await fetch(m.url); const b = Buffer.from(await r.arrayBuffer());
    console.log(f, m.name, m.mime, m.width, m.height, m.durationSec, r.status, b.length, m.kind==='image' ? [...(await sharp(b).extract({left:20,top:20,width:1,height:1}).raw().toBuffer())]: ''); } catch (e) { console.log(f, e.message) }
  }
});
