import { brokenUploadLimit, LIMITS } from '@creative-network/contract';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { checkLimit } from '../unusable-file.ts';
import { creditsIn } from './credits.ts';
import { heicToPng } from './heic.ts';
import { largestSize, stillRegion, stillWidths, type Size } from './sizes.ts';

export interface RenderedPicture extends Size {
  /** Of the largest size and of every still. */
  mime: 'image/jpeg' | 'image/webp';
  largest: Buffer;
  stills: Map<number, Buffer>;
  /** A base64 ThumbHash. */
  placeholder: string;
}

const ANIMATION_PIXELS = 4 * LIMITS.imagePixels;
const PLACEHOLDER_SIDE = 32;
const READING = { failOn: 'error', limitInputPixels: false } as const;

// Each picture is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

function frameCount({ format, pages = 1 }: Metadata): number {
  return format === 'gif' || format === 'webp' ? pages : 1;
}

function checkPixels(header: Metadata): void {
  const pixels = header.width * header.height;
  checkLimit(brokenUploadLimit('image', { pixels }));
  if (pixels * frameCount(header) > ANIMATION_PIXELS)
    checkLimit(`An animation's frames can add up to at most ${ANIMATION_PIXELS / 1e6} megapixels`);
}

/** sharp leaves a 16-bit picture with a profile in Display P3 unless told otherwise, and all others in sRGB. */
function inSrgb(image: Sharp, { icc }: Metadata): Sharp {
  return icc ? image.withIccProfile('srgb', { attach: false }) : image;
}

function encode(
  image: Sharp,
  mime: RenderedPicture['mime'],
  credits: Record<string, string>,
  quality: number,
): Promise<Buffer> {
  if (Object.keys(credits).length > 0) image.withExif({ IFD0: credits });
  // Colour is kept at full detail, or thin lines and lettering would bleed.
  if (mime === 'image/jpeg') return image.jpeg({ quality, chromaSubsampling: '4:4:4' }).toBuffer();
  return image.webp({ quality, smartSubsample: true, effort: 2 }).toBuffer();
}

async function placeholderOf(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export async function render(file: string, opaque: boolean): Promise<RenderedPicture> {
  const original = await sharp(file, { ...READING, unlimited: true }).metadata();
  checkPixels(original);
  const source = original.compression === 'hevc' ? await heicToPng(file, original) : file;
  const header = source === file ? original : await sharp(source, READING).metadata();
  const animated = !opaque && frameCount(header) > 1;
  const size = largestSize(header.autoOrient, animated);
  const mime = !opaque && (animated || header.hasAlpha) ? 'image/webp' : 'image/jpeg';
  const credits = creditsIn(original.exif);
  const open = (allFrames: boolean): Sharp =>
    inSrgb(sharp(source, { ...READING, autoOrient: true, animated: allFrames }), header).resize({
      ...size,
      fit: 'fill',
    });

  const { data, info } = await open(false).toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  const decoded = (): Sharp => sharp(data, { raw: { ...size, channels: info.channels } });
  const region = stillRegion(size);
  const stills = new Map<number, Buffer>();
  for (const width of stillWidths(region.width)) {
    const still = decoded().extract(region).resize({ width, withoutEnlargement: true });
    stills.set(width, await encode(still, mime, credits, 82));
  }
  return {
    ...size,
    mime,
    stills,
    largest: await encode(animated ? open(true) : decoded(), mime, credits, animated ? 82 : 90),
    placeholder: await placeholderOf(decoded().extract(region)),
  };
}
