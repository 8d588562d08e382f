import { formatPay, payKind } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldPair, FormSelect, FormText, Text } from '@/shared/components';
import { CURRENCY_CHOICES, PERIOD_CHOICES } from '@/shared/services';
import { space } from '@/styles';
import { readPay, type TypedPay } from '../services/typedPay';

const ANY = { value: '', label: 'Any' };

interface PayFieldsProps {
  /** Goes before each field's name, such as `roles.2.`. */
  prefix?: string;
  /** Offers "Any" currency and period, and shows them only once an amount is typed. */
  forFilter?: boolean;
}

/** A budget's four fields in the surrounding form, and what they were understood to mean. */
export function PayFields({ prefix = '', forFilter = false }: PayFieldsProps): ReactElement {
  const { control, clearErrors } = useFormContext();
  const [min, max] = [`${prefix}budgetMin`, `${prefix}budgetMax`];
  const [budgetMin, budgetMax, currency, budgetPeriod] = useWatch({
    control,
    name: [min, max, `${prefix}currency`, `${prefix}budgetPeriod`],
  }) as string[];
  const { pay, problems } = readPay({ budgetMin, budgetMax, currency, budgetPeriod } as TypedPay);
  const isBlank = budgetMin === '' && budgetMax === '';
  const isUnderstood = problems.length === 0 && payKind(pay) !== 'not_stated';
  const extra = forFilter ? [ANY] : [];
  const amountProps = {
    control,
    inputMode: 'decimal',
    prefix: currency,
    onChangeText: () => clearErrors([min, max]),
  } as const;

  return (
    <View style={styles.fields}>
      <FieldPair>
        <FormText {...amountProps} name={min} label="Minimum" />
        <FormText {...amountProps} name={max} label="Maximum" />
      </FieldPair>
      {!(forFilter && isBlank) && (
        <FieldPair>
          <FormSelect
            control={control}
            name={`${prefix}currency`}
            label="Currency"
            choices={[...extra, ...CURRENCY_CHOICES]}
          />
          <FormSelect
            control={control}
            name={`${prefix}budgetPeriod`}
            label="Period"
            choices={[...extra, ...PERIOD_CHOICES]}
          />
        </FieldPair>
      )}
      {isUnderstood && (
        <Text aria-live="polite" variant="small" weight="semibold" color="brand">
          {`${forFilter ? 'Looking for' : 'Shown as'}: ${formatPay(pay)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm } });
