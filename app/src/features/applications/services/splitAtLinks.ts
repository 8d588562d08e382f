import { webLink } from '@creative-network/contract';

/** With no scheme it needs a common ending and a path, so that "Three.js/WebGL" stays text. The sentence keeps its punctuation. */
const ADDRESS = /\b((?:https?:\/\/|www\.|[\w.-]{1,60}\.(?:com|net|org)\/)\S*[\p{L}\p{N}/=_-])/iu;

interface TextPart {
  text: string;
  url: string | undefined;
}

export function splitAtLinks(whole: string): TextPart[] {
  return whole
    .split(ADDRESS)
    .map((text, index) => ({ text, url: index % 2 === 1 ? webLink.safeParse(text).data : undefined }));
}
