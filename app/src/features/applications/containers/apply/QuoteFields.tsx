import { BUDGET_PERIOD_LABELS, formatPay, parseAmount, type Job } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { choicesOf, FormSelect, FormText } from '@/shared/components';
import { amountFormat, CURRENCY_CHOICES } from '@/shared/services';
import { space } from '@/styles';
import { formatQuote } from '../../services/wording';
import type { ApplyValues } from './applyForm';

/** The currency and period start as the job's, and show once an amount is typed. */
export function QuoteFields({ job, control }: { job: Job; control: Control<ApplyValues> }): ReactElement {
  const quote = useWatch({ control, name: 'quote' });
  const { amount } = parseAmount(quote.amount, amountFormat(quote.currency));
  const hint =
    typeof amount === 'number'
      ? `You ask ${formatQuote({ ...quote, amount })}`
      : `This job: ${formatPay(job)}`;

  return (
    <>
      <FormText
        control={control}
        name="quote.amount"
        label="Your quote"
        optional
        prefix={quote.currency}
        inputMode="decimal"
        hint={hint}
      />
      {quote.amount !== '' && (
        <View style={styles.row}>
          <FormSelect
            control={control}
            name="quote.currency"
            label="Currency"
            choices={CURRENCY_CHOICES}
            style={styles.half}
          />
          <FormSelect
            control={control}
            name="quote.period"
            label="Period"
            choices={choicesOf(BUDGET_PERIOD_LABELS)}
            style={styles.half}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
