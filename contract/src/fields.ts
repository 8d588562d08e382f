import { z } from 'zod';
import { LIMITS } from './limits.ts';
import { text } from './rules/text.ts';

export const id = z.guid('Not a valid id').toLowerCase();
export const timestamp = z.iso.datetime();

/** Made once per draft. A repeat returns the first result, so a retry is always safe. */
export const clientId = id.optional();

export const searchQuery = text('Search', LIMITS.searchQuery);

/** `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Must be true or false');

/** Several values in a query string, repeated (`a=1&a=2`) or joined by commas. */
export function queryList<Value extends string>(
  item: z.ZodType<Value, string>,
): z.ZodType<Value[], string[] | string> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((value) => [value].flat().flatMap((part) => part.split(',')))
    .pipe(z.array(item).max(LIMITS.pageSizeMax));
}

export const pageQuery = z.object({
  cursor: z.string().max(1_000).optional(),
  limit: z.coerce
    .number<number>('The limit must be a number')
    .int()
    .min(1)
    .max(LIMITS.pageSizeMax, `The limit can be at most ${LIMITS.pageSizeMax}`)
    .default(LIMITS.pageSize),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A day as YYYY-MM-DD, within a range of years. */
export function calendarDay(label: string, firstYear: number, lastYear: number): z.ZodISODate {
  return z.iso
    .date({
      error: ({ input }) =>
        input ? `${label} must be a real date, written as YYYY-MM-DD` : `${label} is required`,
      abort: true,
    })
    .refine(
      (day) => parseInt(day) >= firstYear && parseInt(day) <= lastYear,
      `${label} must be between ${firstYear} and ${lastYear}`,
    );
}
