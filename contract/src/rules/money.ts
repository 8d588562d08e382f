import { data as iso4217 } from 'currency-codes';
import { z } from 'zod';

interface Currency {
  code: string;
  name: string;
  places: number;
}

// Metals, bond units and test codes are in the standard, but nobody is paid in them.
const NOT_MONEY = /^X(A[GU]|B.|DR|P[DT]|SU|TS|UA|XX)$/;
const NEWER_THAN_THE_LIST: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', places: 2 }];

export const CURRENCIES: readonly Currency[] = [
  ...iso4217
    .filter(({ code }) => !NOT_MONEY.test(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, places: digits })),
  ...NEWER_THAN_THE_LIST,
];
const PLACES = new Map(CURRENCIES.map(({ code, places }) => [code, places]));

export const DEFAULT_CURRENCY = 'USD';
const MAX_PLACES = 4;
/** With four places, this is the most that a JSON number holds exactly. */
const MAX_AMOUNT = 99_999_999_999;

export const currencyCode = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine((code) => PLACES.has(code), 'Use a three-letter currency code, such as USD or EUR');

/** In whole units: 25.5 is 25 dollars and 50 cents. */
export const amount = z
  .number('An amount must be a number')
  .min(0, 'An amount cannot be negative')
  .max(MAX_AMOUNT, 'This amount is too large');

export function isCurrency(code: string): boolean {
  return PLACES.has(code);
}

/** With no currency, as many places as any has. */
export function placesOf(currency: string | undefined): number {
  return PLACES.get(currency ?? '') ?? MAX_PLACES;
}

/** Why the currency cannot hold this amount exactly, or null if it can. */
export function placesProblem(value: number, currency: string | undefined): string | null {
  const places = placesOf(currency);
  if (Number(value.toFixed(places)) === value) return null;
  const subject = currency ?? 'An amount';
  return places === 0
    ? `${subject} has no decimal places`
    : `${subject} has at most ${places} decimal places`;
}

/** Making one takes longer than drawing a job's card. */
const formatters = new Map<string, Intl.NumberFormat>();

/** "400–900", or "25.50–30.00": the currency's places appear as soon as one amount needs them. */
export function formatAmounts(values: number[], currency: string | undefined, locale?: string): string {
  const places = placesOf(currency);
  const fewest = currency && !values.every(Number.isInteger) ? places : 0;
  const key = `${locale}/${fewest}/${places}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, { minimumFractionDigits: fewest, maximumFractionDigits: places });
  formatters.set(key, formatter);
  return values.map((value) => formatter.format(value)).join('–');
}
