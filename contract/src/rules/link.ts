import { text } from './text.ts';

const MAX_LINK_LENGTH = 500;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
// A named host with no user part, so that what is shown is where the link goes.
const WEB_ADDRESS =
  /^https?:\/\/([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}(:\d{1,5})?([/?#][^\s\p{C}]*)?$/u;

function withScheme(typed: string): string {
  const address = HAS_SCHEME.test(typed) ? typed : `https://${typed}`;
  return address.replace(/^[^/]+\/\/[^/?#]*/, (origin) => origin.toLowerCase());
}

/** An http or https address. "example.com" means https://example.com. */
export const webLink = text('Link', MAX_LINK_LENGTH)
  .overwrite(withScheme)
  .refine((address) => WEB_ADDRESS.test(address), 'Enter a web address, such as example.com');

/** A link as people say it: no scheme, "www." or closing slash. */
export function linkLabel(address: string): string {
  return address.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
}
