import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES, formatAmounts } from './money.ts';
import { formatPay } from './pay.ts';
import { amountToTyped, parseAmount } from './typed-amount.ts';

const US = { decimalSeparator: '.', currency: 'USD' };
const GERMAN = { decimalSeparator: ',', currency: 'EUR' };

test.each([
  ['1.250,50', GERMAN, 1250.5],
  ['1.500', GERMAN, 1500],
  ['25.50', GERMAN, 25.5],
  ['1\u202f250,50 €', GERMAN, 1250.5],
  ['1,500', US, 1500],
  ['$1500', US, 1500],
  ['US$ 1,500.25', US, 1500.25],
  ['usd 40', US, 40],
  [' 1500 ', US, 1500],
  ['25,50', US, 25.5],
  ['.5', US, 0.5],
  ['0', US, 0],
  ['', US, null],
  ['  ', US, null],
  ["1'250'000.50", { decimalSeparator: '.', currency: 'CHF' }, 1250000.5],
  ['₹12,50,000', { decimalSeparator: '.', currency: 'INR' }, 1250000],
  ['￥３０，０００', { decimalSeparator: '.', currency: 'JPY' }, 30000],
  ['١٢٫٣٤٥', { decimalSeparator: '٫', currency: 'KWD' }, 12.345],
  ['12.345', { decimalSeparator: '.', currency: 'KWD' }, 12.345],
])('reads %j on %j as %j', (typed, format, amount) => {
  expect(parseAmount(typed, format)).toEqual({ amount });
});

test.each([
  ['1.500', US, 'could be thousands or decimals'],
  ['1,500', GERMAN, 'could be thousands or decimals'],
  ['1,5,0', US, 'unclear'],
  ['400 900 0', US, 'unclear'],
  ['400-900', US, 'one amount'],
  ['5k', US, 'one amount'],
  ['1e3', US, 'one amount'],
  ['-5', US, 'negative'],
  ['EUR 500', US, 'this says EUR'],
  ['25.5055', US, 'at most 2 decimal places'],
  ['30.5', { decimalSeparator: '.', currency: 'JPY' }, 'no decimal places'],
  ['1000000000000', US, 'too large'],
])('refuses %j on %j, saying why', (typed, format, reason) => {
  expect(parseAmount(typed, format).error).toContain(reason);
});

test('an amount survives being shown or edited on any device', () => {
  const devices = fc.constantFrom(
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['ar-EG', '٫'],
  );
  const property = fc.property(
    fc.constantFrom(...CURRENCIES),
    fc.nat(),
    devices,
    ({ code, places }, minorUnits, [locale, decimalSeparator]) => {
      const amount = minorUnits / 10 ** places;
      const format = { currency: code, decimalSeparator };
      const anyCurrency = { currency: undefined, decimalSeparator };
      expect(parseAmount(`${code} ${formatAmounts([amount], code, locale)}`, format)).toEqual({ amount });
      expect(parseAmount(amountToTyped(amount, format), format)).toEqual({ amount });
      expect(parseAmount(amountToTyped(amount, anyCurrency), anyCurrency)).toEqual({ amount });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test("amounts are shown exactly, in the currency's own places", () => {
  expect(formatAmounts([25.5], 'USD', 'en-US')).toBe('25.50');
  expect(formatAmounts([30000], 'JPY', 'en-US')).toBe('30,000');
  expect(formatAmounts([12.345], 'KWD', 'en-US')).toBe('12.345');
});

test.each([
  [400, 900, 'EUR 400–900 a day'],
  [25.5, 30, 'EUR 25.50–30.00 a day'],
  [500, 500, 'EUR 500 a day'],
  [500, null, 'From EUR 500 a day'],
  [null, 500, 'Up to EUR 500 a day'],
  [0, 0, 'Unpaid'],
  [null, 0, 'Unpaid'],
  [null, null, 'Pay not stated'],
])('a budget of %j to %j reads %j', (budgetMin, budgetMax, words) => {
  expect(formatPay({ budgetMin, budgetMax, currency: 'EUR', budgetPeriod: 'daily' }, 'en-US')).toBe(words);
});
