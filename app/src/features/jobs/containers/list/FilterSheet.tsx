import {
  api,
  jobFilter,
  tidyFilter,
  type ArtType,
  type JobFilter,
  type JobType,
} from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormChips, FormSwitch, FormText, Section, Sheet, Text } from '@/shared/components';
import { useApiQuery } from '@/shared/services';
import { PayFields } from '../../components/PayFields';
import { blankPay, readPay, toTypedPay, type TypedPay } from '../../services/typedPay';
import { ART_TYPE_CHOICES, describeCount, JOB_TYPE_CHOICES } from '../../services/wording';

interface FilterValues extends TypedPay {
  q: string;
  artType: ArtType[];
  jobType: JobType[];
  location: string;
  remote: boolean;
  paidOnly: boolean;
}

function valuesOf(filter: JobFilter): FilterValues {
  const { q = '', artType = [], jobType = [], location = '', remote = false, paidOnly = false } = filter;
  const pay = (filter.budgetMin ?? filter.budgetMax) === undefined ? blankPay() : toTypedPay(filter);
  return { q, artType, jobType, location, remote, paidOnly, ...pay };
}

const filterForm = z
  .custom<FilterValues>()
  .transform(({ budgetMin, budgetMax, currency, budgetPeriod, ...rest }, context): JobFilter => {
    const { pay, problems } = readPay({ budgetMin, budgetMax, currency, budgetPeriod });
    for (const problem of problems) context.addIssue({ code: 'custom', ...problem });
    const amounts = { budgetMin: pay.budgetMin ?? undefined, budgetMax: pay.budgetMax ?? undefined };
    // The preset currency and period narrow nothing until there is an amount.
    return tidyFilter(
      (amounts.budgetMin ?? amounts.budgetMax) === undefined ? rest : { ...rest, ...pay, ...amounts },
    );
  })
  .pipe(jobFilter);

interface FilterSheetProps {
  visible: boolean;
  filter: JobFilter;
  onApply: (filter: JobFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(filterForm), defaultValues: valuesOf(filter) });
  const { control } = form;
  const values = useWatch({ control });
  const chosen = filterForm.safeParse(values).data;
  const matches = useApiQuery(api.countJobs, visible && chosen ? { query: chosen } : null, {
    keepPrevious: true,
  });
  const { total, otherPay } = (chosen && matches.data) ?? {};

  const startFromList = useEffectEvent(() => form.reset(valuesOf(filter)));
  useEffect(() => {
    if (visible) startFromList();
  }, [visible]);

  const apply = form.handleSubmit((next) => {
    onApply(next);
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button variant="text" label="Clear" onPress={() => form.reset(valuesOf({ q: filter.q }))} />
          <Button grow label={`Show ${total ? describeCount(total) : 'jobs'}`} onPress={apply} />
        </>
      }
    >
      <FormProvider {...form}>
        <FormChips control={control} name="artType" label="Art type" choices={ART_TYPE_CHOICES} />
        <FormChips control={control} name="jobType" label="Job type" choices={JOB_TYPE_CHOICES} />
        <FormText control={control} name="location" label="Location" placeholder="City or country" />
        <FormSwitch
          control={control}
          name="remote"
          label="Remote"
          hint={values.location ? 'Jobs in that place, and remote ones' : 'Only remote jobs'}
        />
        <Section title="Budget">
          <PayFields forFilter />
          {otherPay && otherPay.count > 0 && (
            <Text variant="small" color="secondary">
              {`This hides ${describeCount(otherPay)} paid in another currency or period.`}
            </Text>
          )}
          <FormSwitch
            control={control}
            name="paidOnly"
            label="Paid only"
            hint="Hides unpaid jobs, and those that state no pay"
          />
        </Section>
      </FormProvider>
    </Sheet>
  );
}
