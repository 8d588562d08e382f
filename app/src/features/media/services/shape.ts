import { STILL_RATIO_LIMIT, type Media } from '@creative-network/contract';

type Shaped = Pick<Media, 'width' | 'height'>;

const PAGE_RATIO = 3 / 4;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** Width over height. A PDF counts as an upright page. */
export function ratioOf({ width, height }: Shaped): number {
  return width && height ? width / height : PAGE_RATIO;
}

/** The proportions of an upload's stills, which leave out the ends of a panorama or a strip. */
export function stillRatio(media: Shaped): number {
  return clamp(ratioOf(media), 1 / STILL_RATIO_LIMIT, STILL_RATIO_LIMIT);
}

/** The work's own proportions, within what leaves a tile room for its caption and its neighbours. */
export function tileRatio(media: Shaped): number {
  return clamp(ratioOf(media), 9 / 16, 16 / 9);
}

/** The size of the whole picture inside a box. */
export function fitInside(
  media: Shaped,
  box: { width: number; height: number },
): { width: number; height: number } {
  const width = Math.min(box.width, box.height * ratioOf(media));
  return { width, height: width / ratioOf(media) };
}
