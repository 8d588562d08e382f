/** A semibold Inter letter is about this share of its size wide, erring on the wide side. */
const LETTER_WIDTH = 0.6;
/** Latin, Greek and Cyrillic words. Scripts that are written without spaces break anywhere. */
const WORD = /[!-,.-\u052F]+/g;

/** Whether a line this wide holds the text's longest word, judged without measuring. */
export function holdsEveryWord(text: string, fontSize: number, width: number): boolean {
  return (text.match(WORD) ?? []).every((word) => word.length * fontSize * LETTER_WIDTH <= width);
}
