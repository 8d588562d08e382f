import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { id } from './fields.ts';
import { LIMITS, MB } from './limits.ts';

export const MEDIA_KINDS = ['image', 'video', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const media = z.object({
  id,
  kind: z.enum(MEDIA_KINDS),
  /** The file, or a picture's largest size. It needs no header. */
  url: z.url(),
  mime: z.string(),
  sizeBytes: z.int(),
  name: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSec: z.int().nullable(),
  /** A base64 ThumbHash. A video has one once it has a poster. */
  placeholder: z.string().nullable(),
  alt: z.string().nullable(),
});
export type Media = z.infer<typeof media>;

/** Widths in pixels that a picture, or a video's poster, can be asked for. */
export const PICTURE_WIDTHS = [160, 400, 640, 1280] as const;

/** A still shows only part of a picture whose long side is more than this many times its short side. */
export const STILL_RATIO_LIMIT = 3;

/** The address of the smallest still picture that fills `pixels`, for any media, avatar or cover URL. */
export function pictureUrl(url: string, pixels: number): string {
  const width = PICTURE_WIDTHS.find((candidate) => candidate >= pixels) ?? PICTURE_WIDTHS[3];
  return `${url}${url.includes('?') ? '&' : '?'}w=${width}`;
}

const UPLOAD_RULES: Record<MediaKind, { noun: string; bytes: number }> = {
  image: { noun: 'picture', bytes: LIMITS.imageBytes },
  video: { noun: 'video', bytes: LIMITS.videoBytes },
  document: { noun: 'PDF', bytes: LIMITS.documentBytes },
};

export function mediaNoun(kind: MediaKind): string {
  return UPLOAD_RULES[kind].noun;
}

export const UNSUPPORTED_UPLOAD =
  'Use a picture (JPEG, PNG, WebP, GIF, HEIC, AVIF, TIFF), a video (MP4, MOV, WebM) or a PDF';

/** What is known of a file so far. */
interface UploadFacts {
  bytes?: number | null;
  pixels?: number | null;
  seconds?: number | null;
}

/** The limit that a file breaks, in words, or null. */
export function brokenUploadLimit(kind: MediaKind, { bytes, pixels, seconds }: UploadFacts): string | null {
  const rule = UPLOAD_RULES[kind];
  if (bytes && bytes > rule.bytes) return `A ${rule.noun} can be at most ${rule.bytes / MB} MB`;
  if (pixels && pixels > LIMITS.imagePixels)
    return `A picture can be at most ${LIMITS.imagePixels / 1e6} megapixels`;
  // Rounded, since a camera told to stop at three minutes runs a few frames over.
  if (seconds && Math.round(seconds) > LIMITS.videoSeconds)
    return `A video can be at most ${LIMITS.videoSeconds / 60} minutes long`;
  return null;
}

export const mediaEndpoints = endpoints('media', {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a picture, video or PDF',
    access: 'account',
    upload: true,
    creates: true,
    reply: media,
  },
  uploadPoster: {
    method: 'PUT',
    path: '/media/:id/poster',
    summary: 'Give one of your videos the picture shown before it plays. The first one stays',
    access: 'account',
    upload: true,
    reply: media,
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'One of your own uploads, with a fresh URL',
    access: 'account',
    reply: media,
  },
});
