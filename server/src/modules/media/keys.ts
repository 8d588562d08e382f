import { PICTURE_WIDTHS } from '@creative-network/contract';

/** Where an upload, or its still of a stored width, is kept in the file store. */
export function fileKey(mediaId: string, stillWidth?: number): string {
  return stillWidth ? `${mediaId}.${stillWidth}` : mediaId;
}

/** The keys of an upload's files. Without `stills`, every key that it could have. */
export function fileKeys(mediaId: string, stills: readonly number[] = PICTURE_WIDTHS): string[] {
  return [fileKey(mediaId), ...stills.map((width) => fileKey(mediaId, width))];
}
