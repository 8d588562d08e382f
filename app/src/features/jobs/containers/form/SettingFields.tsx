import { LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormDate, FormSwitch, FormText, Section } from '@/shared/components';
import { Fold } from '../../components/Fold';
import { describeWorkDates } from '../../services/wording';
import type { PostingValues } from './postingValues';

export function PlaceFields(): ReactElement {
  const { control } = useFormContext<PostingValues>();
  return (
    <Section title="Place">
      <FormText
        control={control}
        name="location"
        label="Location"
        optional
        placeholder="City and country"
        max={LIMITS.location}
      />
      <FormSwitch control={control} name="remote" label="Remote" hint="The work can be done from anywhere" />
    </Section>
  );
}

export function WorkDatesFold(): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const [startsOn, endsOn] = useWatch({ control, name: ['startsOn', 'endsOn'] });
  return (
    <Fold
      icon="calendar-outline"
      title="Work dates"
      summary={describeWorkDates({ startsOn, endsOn }) ?? 'When the work happens'}
      fields={['startsOn', 'endsOn']}
    >
      <FormDate control={control} name="startsOn" label="First day" optional />
      <FormDate control={control} name="endsOn" label="Last day" optional min={startsOn ?? undefined} />
    </Fold>
  );
}
