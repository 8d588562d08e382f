import {
  BUDGET_PERIODS,
  type BudgetPeriod,
  CURRENCIES,
  DEFAULT_CURRENCY,
  isCurrency,
  type AmountFormat,
} from '@creative-network/contract';
import { getLocales } from 'expo-localization';

/** How this device types amounts, for `parseAmount` and `amountToTyped`. */
export function amountFormat(currency: string | undefined): AmountFormat {
  return { currency, decimalSeparator: getLocales()[0].decimalSeparator ?? '.' };
}

export const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** The currency of the device's region. */
export function deviceCurrency(): string {
  const code = getLocales()[0].currencyCode;
  return code && isCurrency(code) ? code : DEFAULT_CURRENCY;
}

const PERIOD_NAMES: Record<BudgetPeriod, string> = {
  fixed: 'Fixed fee',
  hourly: 'Per hour',
  daily: 'Per day',
  weekly: 'Per week',
  monthly: 'Per month',
  yearly: 'Per year',
};

export const PERIOD_CHOICES = BUDGET_PERIODS.map((value) => ({ value, label: PERIOD_NAMES[value] }));
