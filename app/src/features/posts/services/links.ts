import { splitAtTags } from '@creative-network/contract';
import { Linking } from 'react-native';
import { showError } from '@/shared/services';

interface TextPart {
  kind: 'plain' | 'tag' | 'address';
  text: string;
}

/** It ends before a sentence's punctuation, and at any invisible character, which could disguise where it leads. */
const ADDRESS =
  /(https?:\/\/(?:[\p{L}\p{N}\p{M}\-._~:/?#@!$&'*+,;=%]|\([\p{L}\p{N}\-._%]*\))*(?:[\p{L}\p{N}\p{M}\-_/=]|\([\p{L}\p{N}\-._%]*\))(?:[.,:;?#&%]*…)?)/iu;

/** Cuts text into its web addresses, its #tags and what lies between them. */
export function splitAtLinks(text: string): TextPart[] {
  return text.split(ADDRESS).flatMap((piece, index): TextPart[] => {
    // An excerpt can end in the middle of an address, and half of one leads nowhere.
    if (index % 2 === 1) return [{ kind: piece.endsWith('…') ? 'plain' : 'address', text: piece }];
    return splitAtTags(piece).map((part) => ({ kind: part.isTag ? 'tag' : 'plain', text: part.text }));
  });
}

/** A browser opens it in a new tab, where Expo's `openURL` would leave the app. */
export function openLink(address: string): void {
  Linking.openURL(address).catch(() => showError("Couldn't open this link"));
}
