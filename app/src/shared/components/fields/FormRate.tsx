import { formatRate, parseAmount, type BudgetPeriod } from '@creative-network/contract';
import type { ReactElement } from 'react';
import {
  useWatch,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { amountFormat, CURRENCY_CHOICES, PERIOD_CHOICES } from '../../services';
import { FieldPair } from './FieldPair';
import { FormSelect, FormText } from './formFields';

export interface TypedRate {
  amount: string;
  currency: string;
  period: BudgetPeriod;
}

interface FormRateProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, TypedRate>;
  label: string;
  /** Shown until an amount is typed, which is then read back in its place. */
  hint: string;
}

/** An optional amount. Its currency and period show once something is typed. */
export function FormRate<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormRateProps<Values, Output>): ReactElement {
  const { amount: typed, currency, period }: TypedRate = useWatch({ control, name });
  const { amount } = parseAmount(typed, amountFormat(currency));
  const part = (key: keyof TypedRate) => ({ control, name: `${name}.${key}` as FieldPath<Values> });
  const asked = typeof amount === 'number' && formatRate({ amount, currency, period });

  return (
    <>
      <FormText
        {...part('amount')}
        label={label}
        optional
        prefix={currency}
        inputMode="decimal"
        hint={asked ? `You ask ${asked}` : hint}
      />
      {typed !== '' && (
        <FieldPair>
          <FormSelect {...part('currency')} label="Currency" choices={CURRENCY_CHOICES} />
          <FormSelect {...part('period')} label="Period" choices={PERIOD_CHOICES} />
        </FieldPair>
      )}
    </>
  );
}
