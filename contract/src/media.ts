import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { id } from './fields.ts';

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

/** The address of the smallest still picture that fills `pixels`, for any media, avatar or cover URL. */
export function pictureUrl(url: string, pixels: number): string {
  const width = PICTURE_WIDTHS.find((candidate) => candidate >= pixels) ?? PICTURE_WIDTHS[3];
  return `${url}${url.includes('?') ? '&' : '?'}w=${width}`;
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
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'One of your own uploads, with a fresh URL',
    access: 'account',
    reply: media,
  },
});
