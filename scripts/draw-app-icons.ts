// Redraws app/assets: node --import tsx scripts/draw-app-icons.ts
import path from 'node:path';
import sharp from 'sharp';

const PLUM = '#4B164C';

function print(transform: string, fill: string, picture = ''): string {
  return `<g transform="translate(512 512) ${transform}">
    <rect x="-176" y="-236" width="352" height="472" rx="60" fill="${fill}"/>
    <g clip-path="url(#print)">${picture}</g>
  </g>`;
}

const SUNRISE = `<circle cy="-64" r="76" fill="#F2B84B"/>
  <circle cx="130" cy="300" r="264" fill="#DD88CF"/>
  <circle cx="-160" cy="350" r="280" fill="#9C3F8C"/>`;

/** Three prints fanned out, as on the Welcome screen. */
const MARK = [
  print('translate(-170 16) rotate(-13) scale(.84)', '#DD88CF'),
  print('translate(170 16) rotate(13) scale(.84)', '#F2B84B'),
  print('', '#FFF4DC', SUNRISE),
].join('');

function draw(name: string, pixels: number, ground: string, scale = 1): Promise<unknown> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">
    <clipPath id="print"><rect x="-176" y="-236" width="352" height="472" rx="60"/></clipPath>
    ${ground}<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${MARK}</g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .resize(pixels)
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, '../app/assets', name));
}

await draw('icon.png', 1024, `<rect width="1024" height="1024" fill="${PLUM}"/>`);
// Android masks all but the middle two thirds.
await draw('mark.png', 1024, '', 0.72);
await draw('favicon.png', 96, `<rect width="1024" height="1024" rx="220" fill="${PLUM}"/>`, 1.15);
