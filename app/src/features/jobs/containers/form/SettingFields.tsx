import { LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormDate, FormSwitch, FormText, Section, SwitchField } from '@/shared/components';
import { joinFacts } from '@/shared/services';
import { Fold } from '../../components/Fold';
import { describePlace, describeWorkDates } from '../../services/wording';
import { FaultTarget } from './FaultTarget';
import { settingOf, type PostingValues } from './postingValues';

/** Goes before each field's name: nothing for the job or project itself. */
interface Prefixed {
  prefix?: '' | `roles.${number}.ownSetting.`;
}

function PlaceInputs({ prefix = '' }: Prefixed): ReactElement {
  const { control } = useFormContext<PostingValues>();
  return (
    <>
      <FormText
        control={control}
        name={`${prefix}location`}
        label={prefix ? 'Role location' : 'Location'}
        optional
        placeholder="City and country"
        max={LIMITS.location}
      />
      <FormSwitch
        control={control}
        name={`${prefix}remote`}
        label="Remote"
        hint="The work can be done from anywhere"
      />
    </>
  );
}

function DateInputs({ prefix = '' }: Prefixed): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const startsOn = useWatch({ control, name: `${prefix}startsOn` });
  return (
    <>
      <FormDate control={control} name={`${prefix}startsOn`} label="First day" optional />
      <FaultTarget fields={[`${prefix}endsOn`]}>
        <FormDate
          control={control}
          name={`${prefix}endsOn`}
          label="Last day"
          optional
          min={startsOn ?? undefined}
        />
      </FaultTarget>
    </>
  );
}

export function PlaceFields(): ReactElement {
  return (
    <Section title="Place">
      <PlaceInputs />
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
      <DateInputs />
    </Fold>
  );
}

/** Lets one role differ from its project, such as an editor who works remotely after the shoot. */
export function RoleSettingFold({ index }: { index: number }): ReactElement {
  const { control, getValues, setValue, clearErrors } = useFormContext<PostingValues>();
  const name = `roles.${index}.ownSetting` as const;
  const [hasOwn, own] = useWatch({ control, name: [`roles.${index}.hasOwnSetting`, name] });

  function choose(wantsOwn: boolean): void {
    if (!own) setValue(name, settingOf(getValues()));
    setValue(`roles.${index}.hasOwnSetting`, wantsOwn);
    clearErrors(name);
  }

  return (
    <Fold
      icon="location-outline"
      title="Place and dates"
      summary={
        hasOwn && own
          ? joinFacts(describePlace(own), describeWorkDates(own)) || 'Not stated'
          : 'Same as the project'
      }
      fields={[name]}
    >
      <SwitchField label="Differs from the project" value={Boolean(hasOwn)} onChange={choose} />
      {hasOwn && (
        <>
          <PlaceInputs prefix={`${name}.`} />
          <DateInputs prefix={`${name}.`} />
        </>
      )}
    </Fold>
  );
}
