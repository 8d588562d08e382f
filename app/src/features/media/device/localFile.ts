import type { MediaKind } from '@creative-network/contract';

/** `camera` takes a photo, or on iOS either. Android and browsers open one mode at a time. */
export type PickSource = 'library' | 'camera' | 'videoCamera' | 'files';

/** A file on the device. It is plain data, so that a draft can keep it. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  bytes?: number | undefined;
  width?: number | undefined;
  height?: number | undefined;
  seconds?: number | undefined;
}

export interface PickRequest {
  source: PickSource;
  kinds: readonly MediaKind[];
  limit: number;
}

export type PickOutcome = LocalFile[] | 'denied';

/** What the device could read of a video. The server has the last word. */
export interface VideoGlance {
  seconds?: number | undefined;
  poster?: LocalFile | undefined;
}

export const GLANCE_TIME_MS = 8_000;

/** A little way in, since many videos open on black. */
export function posterSecond(seconds: number | undefined): number {
  return Math.min(1, (seconds ?? 0) / 2);
}

export function posterFile(uri: string): LocalFile {
  return { uri, name: 'poster.jpg', mime: 'image/jpeg' };
}
