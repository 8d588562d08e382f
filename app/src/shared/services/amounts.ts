import { CURRENCIES, type AmountFormat } from '@creative-network/contract';
import { getLocales } from 'expo-localization';

/** How this device types amounts, for `parseAmount` and `amountToTyped`. */
export function amountFormat(currency: string | undefined): AmountFormat {
  return { currency, decimalSeparator: getLocales()[0].decimalSeparator ?? '.' };
}

export const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));
