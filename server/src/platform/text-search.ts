import anyAscii from 'any-ascii';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}`;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const WORD = new RegExp(`(?:(?=[${UNSPACED}])${LETTER})+|(?:(?![${UNSPACED}])${LETTER})+`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
// Accents, Hebrew points, Arabic vowel marks and stretching, and apostrophes that Unicode counts as letters.
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u02b9-\u02bf\u0640]/g;
const SPECIAL_LATIN = /(?![a-z])\p{sc=Latin}/gu;
const MAX_TERM_LENGTH = 40;
const MAX_UNSPACED_TERM_LENGTH = 12;
const MAX_QUERY_CHUNKS = 16;

/** Lower case without accents, with letters such as ß, ø and ł spelt as an English keyboard would. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(SPECIAL_LATIN, (letter) => anyAscii(letter).toLowerCase())
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}

/** The words of each space-separated chunk: "sci-fi film" is [[sci, fi], [film]]. */
function chunksOf(text: string): string[][] {
  return fold(text)
    .split(/\s+/)
    .map((chunk): string[] => chunk.match(WORD) ?? [])
    .filter((words) => words.length > 0);
}

function term(word: string): string {
  const max = STARTS_UNSPACED.test(word) ? MAX_UNSPACED_TERM_LENGTH : MAX_TERM_LENGTH;
  return word.length <= max ? word : [...word].slice(0, max).join('');
}

/** Scripts without spaces are indexed from every letter on, so that a prefix matches anywhere. */
function termsOf(word: string): string[] {
  if (!STARTS_UNSPACED.test(word)) return [term(word)];
  const letters = [...word];
  return letters.map((_letter, start) => letters.slice(start, start + MAX_UNSPACED_TERM_LENGTH).join(''));
}

/** The value for a `tsvector` column that makes these texts findable. */
export function searchVector(...texts: (string | null | undefined)[]): string {
  const terms = chunksOf(texts.join(' ')).flatMap((words) => [
    ...words.flatMap(termsOf),
    term(words.join('')),
  ]);
  return [...new Set(terms)].map((each) => `'${each}'`).join(' ');
}

/** A `tsquery` for each typed word, which wants it as a prefix. */
export function termsOfEachWord(typed: string): string[] {
  const prefix = (word: string): string => `'${term(word)}':*`;
  return chunksOf(typed)
    .slice(0, MAX_QUERY_CHUNKS)
    .map((words) => {
      const joined = prefix(words.join(''));
      return words.length === 1 ? joined : `(${words.map(prefix).join(' & ')} | ${joined})`;
    });
}

/** A `tsquery` that wants every typed word, or null if only punctuation was typed. */
export function searchTerms(typed: string): string | null {
  return termsOfEachWord(typed).join(' & ') || null;
}

/** A `tsvector` of typed words that every match has as a prefix, or null if none is certain. */
export function certainPrefixes(typed: string): string | null {
  const plain = chunksOf(typed)
    .slice(0, MAX_QUERY_CHUNKS)
    .filter((words) => words.length === 1);
  return plain.map((words) => `'${term(words.join(''))}'`).join(' ') || null;
}

/** True where the `tsvector` column matches what a person typed. Typing nothing matches everything. */
export function matchesSearch(column: string, typed: string | undefined): RawBuilder<SqlBool> {
  if (!typed) return sql`true`;
  const terms = searchTerms(typed);
  return terms === null ? sql`false` : sql`${sql.ref(column)} @@ ${terms}::tsquery`;
}
