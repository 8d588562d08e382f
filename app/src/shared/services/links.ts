import { splitAtTags, webLink } from '@creative-network/contract';
import { Linking } from 'react-native';
import { showError } from './toast';

type TextPart = { kind: 'plain' | 'tag'; text: string } | { kind: 'address'; text: string; url: string };

/** With no scheme it needs a common ending and a path, so that "Three.js/WebGL" stays text. */
const START = String.raw`https?://|www\.|[\w.-]{1,60}\.(?:com|net|org)/`;
const LETTER_OR_BRACKETS = String.raw`[\p{L}\p{N}\p{M}_/=-]|\([\p{L}\p{N}._%-]*\)`;
/** The sentence keeps these at an address's end. An invisible character, which could disguise it, ends it too. */
const PUNCTUATION = `[.~:?#@!$&'*+,;%]*`;
const ADDRESS = new RegExp(
  String.raw`\b((?:${START})(?:${PUNCTUATION}(?:${LETTER_OR_BRACKETS}))+(?:${PUNCTUATION}…)?)`,
  'iu',
);

/** Cuts text into its web addresses, its #tags and what lies between them. */
export function splitAtLinks(whole: string): TextPart[] {
  return whole.split(ADDRESS).flatMap((text, index): TextPart[] => {
    if (index % 2 === 0)
      return splitAtTags(text).map((part) => ({ kind: part.isTag ? 'tag' : 'plain', text: part.text }));
    // An excerpt can end in the middle of an address, and half of one leads nowhere.
    const url = text.endsWith('…') ? undefined : webLink.safeParse(text).data;
    return [url ? { kind: 'address', text, url } : { kind: 'plain', text }];
  });
}

/** A browser opens it in a new tab, where Expo's `openURL` would leave the app. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showError("Couldn't open this link"));
}
