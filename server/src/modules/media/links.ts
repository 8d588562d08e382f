import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE, type Clock } from '../../platform/clock.ts';

/** The query string of an expiring link. Without `reader`, it was given to the upload's owner. */
export interface LinkPass {
  reader?: string | undefined;
  expires: number;
  signature: string;
}

export interface MediaLinks {
  /** Works for as long as the upload is part of something that everyone may see. */
  lasting(mediaId: string): string;
  /** Works for at most an hour, and only while that profile (or, without one, the owner) may see the upload. */
  expiring(mediaId: string, readerProfileId?: string): string;
  isValid(mediaId: string, pass: LinkPass): boolean;
}

// A link stays the same for this long, so that pictures are not fetched again on each refresh.
const LINK_PERIOD = 30 * MINUTE;

export function createMediaLinks(publicUrl: string, secret: string, clock: Clock): MediaLinks {
  const lasting = (mediaId: string): string => `${publicUrl}/files/${mediaId}`;
  const sign = (mediaId: string, expires: number, reader = ''): string =>
    createHmac('sha256', secret).update(`${mediaId} ${expires} ${reader}`).digest('base64url');

  return {
    lasting,
    expiring(mediaId, reader) {
      const expires = (Math.floor(clock.now().getTime() / LINK_PERIOD) + 2) * LINK_PERIOD;
      const query = `expires=${expires}&signature=${sign(mediaId, expires, reader)}`;
      return `${lasting(mediaId)}?${query}${reader ? `&reader=${reader}` : ''}`;
    },
    isValid(mediaId, { reader, expires, signature }) {
      const [given, expected] = [Buffer.from(signature), Buffer.from(sign(mediaId, expires, reader))];
      return (
        expires > clock.now().getTime() &&
        given.length === expected.length &&
        timingSafeEqual(given, expected)
      );
    },
  };
}
