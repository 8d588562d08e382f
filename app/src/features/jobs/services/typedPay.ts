import { amountToTyped, parseAmount, type BudgetPeriod, type Pay } from '@creative-network/contract';
import { amountFormat, createAccountStore, deviceCurrency } from '@/shared/services';

/** Pay as a form holds it. In a filter, a blank currency or period means any. */
export interface TypedPay {
  budgetMin: string;
  budgetMax: string;
  currency: string;
  budgetPeriod: BudgetPeriod | '';
}

export interface Problem {
  path: (string | number)[];
  message: string;
}

const useLastCurrency = createAccountStore<{ currency?: string }>('last-currency', {});

export function rememberCurrency(currency: string): void {
  useLastCurrency.setState({ currency });
}

/** Starts in the currency last posted in, else the device's. */
export function blankPay(): TypedPay {
  return {
    budgetMin: '',
    budgetMax: '',
    currency: useLastCurrency.getState().currency ?? deviceCurrency(),
    budgetPeriod: 'fixed',
  };
}

export function toTypedPay(pay: Pay): TypedPay {
  const format = amountFormat(pay.currency);
  return {
    budgetMin: amountToTyped(pay.budgetMin, format),
    budgetMax: amountToTyped(pay.budgetMax, format),
    currency: pay.currency ?? '',
    budgetPeriod: pay.budgetPeriod ?? '',
  };
}

export function readPay(typed: TypedPay): { pay: Pay; problems: Problem[] } {
  const pay: Pay = { currency: typed.currency || undefined, budgetPeriod: typed.budgetPeriod || undefined };
  const problems: Problem[] = [];
  for (const field of ['budgetMin', 'budgetMax'] as const) {
    const { amount = null, error } = parseAmount(typed[field], amountFormat(pay.currency));
    pay[field] = amount;
    if (error) problems.push({ path: [field], message: error });
  }
  return { pay, problems };
}
