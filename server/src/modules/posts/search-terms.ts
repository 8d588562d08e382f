import { splitAtTags } from '@creative-network/contract';
import { fold, searchVector } from '../../platform/text-search.ts';

const MAX_TAG_LENGTH = 100;

/** A lexeme for each #tag in the text. Each is also a `tsquery` that finds exactly that tag in `posts.search`. */
export function tagTerms(text: string): string[] {
  return splitAtTags(text)
    .filter((part) => part.isTag)
    .map((tag) => (fold(tag.text).match(/[\p{L}\p{N}\p{M}_]/gu) ?? []).slice(0, MAX_TAG_LENGTH).join(''))
    .map((name) => `'#${name}'`);
}

/** The value of `posts.search`, and of `portfolio_projects.search`. */
export function postSearchVector(text: string, alts: (string | null | undefined)[]): string {
  return [searchVector(text, ...alts), ...tagTerms(text)].join(' ');
}
