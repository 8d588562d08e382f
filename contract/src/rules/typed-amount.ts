import { amount, isCurrency, placesOf, placesProblem } from './money.ts';

export interface AmountFormat {
  /** The device's decimal separator. */
  decimalSeparator: string;
  currency: string | undefined;
}

/** `amount` is null for an empty field. */
type ParsedAmount = { amount: number | null; error?: never } | { error: string; amount?: never };

// The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const SYMBOL = /(?:^[A-Z]{1,2}(?=\$))|[$£¥฿\u20a0-\u20cf]/g;
const CODE = /^[a-z]{3}(?![a-z])|[a-z]{3}$/i;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACE_GROUP = /[\s'’\u066c]/g;
/** 1,250,000, or 12,50,000 as in India, with any one separator. */
const GROUPED = /^[1-9]\d{0,2}(\D)(?:\d{2,3}\1)*\d{3}$/;

function withPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(/\u066b/g, '.')
    .replace(/[^\d]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero === undefined ? character : String(code - zero);
    });
}

/** Splits digits and separators at the decimal separator, or says why they could be read two ways. */
function splitAtDecimal(digits: string, format: AmountFormat): { whole: string; fraction: string } | string {
  const [, whole = '', separator = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  if (!separator || whole.includes(separator)) return { whole: digits, fraction: '' };
  if (!GROUPED.test(digits)) return { whole, fraction };

  // One separator before exactly three digits: only the device and the currency can tell what it means.
  const isDeviceDecimal = separator === withPlainDigits(format.decimalSeparator);
  if (!isDeviceDecimal) return { whole: digits, fraction: '' };
  if (format.currency && placesOf(format.currency) >= 3) return { whole, fraction };
  return `“${digits}” could be thousands or decimals. For thousands, type ${whole}${fraction}`;
}

/** Reads an amount as people type it: "1.250,50" on a German device, "$1,500" on an American one. */
export function parseAmount(typed: string, format: AmountFormat): ParsedAmount {
  const plain = withPlainDigits(typed).trim();
  if (plain === '') return { amount: null };

  const code = CODE.exec(plain)?.[0].toUpperCase() ?? '';
  if (isCurrency(code) && format.currency && code !== format.currency) {
    return { error: `The currency is ${format.currency}, but this says ${code}` };
  }
  const digits = (isCurrency(code) ? plain.replace(CODE, '') : plain)
    .replace(SYMBOL, '')
    .trim()
    .replace(SPACE_GROUP, ' ');
  if (/^[-−]/.test(digits)) return { error: 'An amount cannot be negative' };
  if (!/^[\d., ]*\d[.,]?$/.test(digits)) return { error: 'Type one amount in digits, such as 1500' };

  const parts = splitAtDecimal(digits, format);
  if (typeof parts === 'string') return { error: parts };
  if (!/^\d*$/.test(parts.whole) && !GROUPED.test(parts.whole)) {
    return { error: `The separators in “${digits}” are unclear. Type the amount without them` };
  }

  const value = Number(`${parts.whole.replace(/\D/g, '')}.${parts.fraction}`);
  const error = amount.safeParse(value).error?.issues[0]?.message ?? placesProblem(value, format.currency);
  return error ? { error } : { amount: value };
}

/** The text for a field that already has a value. `parseAmount` reads it back as the same number. */
export function amountToTyped(value: number | null | undefined, format: AmountFormat): string {
  if (value === null || value === undefined) return '';
  const fixed = format.currency && !Number.isInteger(value);
  const places = Math.max(fixed ? placesOf(format.currency) : 0, String(value).split('.')[1]?.length ?? 0);
  // With no currency, three places would read as thousands.
  const unambiguous = !format.currency && places === 3 ? 4 : places;
  return value.toFixed(unambiguous).replace('.', format.decimalSeparator);
}
