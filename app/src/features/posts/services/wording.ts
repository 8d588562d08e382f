import type { Post } from '@creative-network/contract';
import { isolate } from '@/shared/services';

export const ORIGINAL_REMOVED = 'Original post removed';
export const POST_UNAVAILABLE = 'Post unavailable';

const SUMMARY_LENGTH = 100;
const EXCERPT_LENGTH = 280;
const EXCERPT_LINES = 6;

export function titleOf(post: Pick<Post, 'author'>): string {
  return `Post by ${isolate(post.author.displayName)}`;
}

/** The start of a text, for a screen reader's label. */
export function summaryOf(text: string): string {
  return text.length <= SUMMARY_LENGTH ? text : `${Array.from(text).slice(0, SUMMARY_LENGTH).join('')}…`;
}

/** As much as a card in a list shows. It ends between words where it can, so that no tag is cut into another. */
export function excerptOf(text: string): string {
  const lines = text.split('\n');
  const letters = Array.from(lines.slice(0, EXCERPT_LINES).join('\n'));
  if (letters.length <= EXCERPT_LENGTH)
    return lines.length > EXCERPT_LINES ? `${letters.join('').trimEnd()}…` : text;
  return `${letters
    .slice(0, EXCERPT_LENGTH)
    .join('')
    .replace(/\s+\S{0,40}$/, '')}…`;
}
