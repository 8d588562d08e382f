// A tag has a letter in it and starts a word, so "#1", "C#" and the anchor of a link are not tags.
const TAG = /(^|[^\p{L}\p{N}\p{M}_/&#])(#(?=[\p{N}_]*\p{L})[\p{L}\p{N}\p{M}_]+)/gu;

interface TextPart {
  text: string;
  isTag: boolean;
}

/** Cuts text into its #tags and what lies between them. Joined, the parts are the text again. */
export function splitAtTags(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const { index, 1: lead = '', 2: tag = '' } of text.matchAll(TAG)) {
    parts.push({ text: text.slice(end, index + lead.length), isTag: false }, { text: tag, isTag: true });
    end = index + lead.length + tag.length;
  }
  parts.push({ text: text.slice(end), isTag: false });
  return parts.filter((part) => part.text !== '');
}
