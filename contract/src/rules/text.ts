import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const BYTES_PER_CHARACTER = 32;
// With the `u` flag, the range matches only halves of a pair that stand alone.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Counts what a reader sees: 👩🏽‍🎨 is one. */
export function countCharacters(value: string): number {
  return countGraphemes(value);
}

function fitsLength(value: string, max: number): boolean {
  if (value.length <= max) return true;
  const maxBytes = max * BYTES_PER_CHARACTER;
  return (
    value.length <= maxBytes &&
    new TextEncoder().encode(value).length <= maxBytes &&
    countCharacters(value) <= max
  );
}

function isStorable(value: string): boolean {
  return !value.includes('\0') && !LONE_SURROGATE.test(value);
}

/** Typed text, trimmed, which may be empty. Every string that reaches the database goes through this. */
export function text(label: string, max: number): z.ZodString {
  return z
    .string({
      error: (issue) => (issue.input === undefined ? `${label} is required` : `${label} must be text`),
    })
    .trim()
    .refine(isStorable, `${label} contains a character that cannot be saved`)
    .refine((value) => fitsLength(value, max), {
      // Worded only when needed, because loading the number formats would slow the app's start.
      error: () => `${label} can be at most ${max.toLocaleString('en-US')} characters`,
    });
}

export function requiredText(label: string, max: number): z.ZodString {
  return text(label, max).min(1, `${label} is required`);
}

/** Blank text and null both become null. Left out, it stays undefined, so that a PATCH keeps the field. */
export function optionalText(
  label: string,
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return text(label, max)
    .nullable()
    .transform((value) => value || null)
    .optional();
}
