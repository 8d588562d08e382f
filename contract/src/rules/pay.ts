import { formatAmounts } from './money.ts';

export const BUDGET_PERIODS = ['fixed', 'hourly', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type BudgetPeriod = (typeof BUDGET_PERIODS)[number];

/** Each follows an amount: "EUR 400 a day". */
const BUDGET_PERIOD_LABELS: Record<BudgetPeriod, string> = {
  fixed: 'fixed fee',
  hourly: 'an hour',
  daily: 'a day',
  weekly: 'a week',
  monthly: 'a month',
  yearly: 'a year',
};

/** A missing minimum is 0 and a missing maximum is unbounded. With neither, there is no budget. */
export interface Pay {
  budgetMin?: number | null | undefined;
  budgetMax?: number | null | undefined;
  currency?: string | undefined;
  budgetPeriod?: BudgetPeriod | undefined;
}

export type PayKind = 'paid' | 'unpaid' | 'not_stated';

export function payKind({ budgetMin = null, budgetMax = null }: Pay): PayKind {
  if (budgetMin === null && budgetMax === null) return 'not_stated';
  return budgetMax === 0 ? 'unpaid' : 'paid';
}

/** "EUR 400–900 a day", "From USD 25.50 an hour", "Unpaid" or "Pay not stated". */
export function formatPay(pay: Pay, locale?: string): string {
  const kind = payKind(pay);
  if (kind !== 'paid') return kind === 'unpaid' ? 'Unpaid' : 'Pay not stated';

  const { budgetMin = null, budgetMax = null, currency, budgetPeriod } = pay;
  const amounts = [...new Set([budgetMin, budgetMax])].filter((value) => value !== null);
  return [
    budgetMax === null && 'From',
    budgetMin === null && 'Up to',
    currency,
    formatAmounts(amounts, currency, locale),
    budgetPeriod && BUDGET_PERIOD_LABELS[budgetPeriod],
  ]
    .filter(Boolean)
    .join(' ');
}

/** One price, such as a profile's rate or an applicant's quote: "EUR 400 a day". */
export function formatRate({
  amount,
  currency,
  period,
}: {
  amount: number;
  currency: string;
  period: BudgetPeriod;
}): string {
  return formatPay({ budgetMin: amount, budgetMax: amount, currency, budgetPeriod: period });
}
