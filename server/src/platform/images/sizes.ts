import { PICTURE_WIDTHS, STILL_RATIO_LIMIT } from '@creative-network/contract';
import type { Region } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

const LARGEST_PIXELS = 3840 * 2160;
// A panorama or a comic strip may go past that, to stay this sharp across its short side.
const SHORT_SIDE = 1080;
// WebP, and many graphics chips, stop just above this.
const LONGEST_SIDE = 16_000;
const ANIMATION_PIXELS = 1280 * 1280;

function scaled({ width, height }: Size, scale: number): Size {
  const factor = Math.min(1, scale, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}

/** The largest size at which a picture is shown. */
export function largestSize(size: Size, animated: boolean): Size {
  const pixels = size.width * size.height;
  if (animated) return scaled(size, Math.sqrt(ANIMATION_PIXELS / pixels));
  return scaled(
    size,
    Math.max(Math.sqrt(LARGEST_PIXELS / pixels), SHORT_SIDE / Math.min(size.width, size.height)),
  );
}

/** What stills show: all of an ordinary picture, the middle of a very long one, the top of a very tall one. */
export function stillRegion(size: Size): Region {
  const width = Math.min(size.width, size.height * STILL_RATIO_LIMIT);
  const height = Math.min(size.height, size.width * STILL_RATIO_LIMIT);
  return { left: Math.floor((size.width - width) / 2), top: 0, width, height };
}

/** The widths worth storing: none beyond the first that holds the whole picture. */
export function stillWidths(width: number): number[] {
  return PICTURE_WIDTHS.filter((_width, index) => (PICTURE_WIDTHS[index - 1] ?? 0) < width);
}
