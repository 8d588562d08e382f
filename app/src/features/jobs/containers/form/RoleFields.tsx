import { JOB_LIMITS, LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AttachmentsField, useUploads, type Uploads } from '@/features/media';
import { choicesOf, FieldPair, FormDate, FormSelect, FormTags, FormText, Section } from '@/shared/components';
import { joinFacts, plural, toDay } from '@/shared/services';
import { Fold } from '../../components/Fold';
import { PayFields } from '../../components/PayFields';
import { ART_TYPE_CHOICES, JOB_TYPE_CHOICES, TEST_TERM_LABELS } from '../../services/wording';
import { FaultTarget } from './FaultTarget';
import type { PostingValues } from './postingValues';
import { QuestionFields } from './QuestionFields';
import { PlaceFields, RoleSettingFold, WorkDatesFold } from './SettingFields';

const TEST_CHOICES = [{ value: '', label: 'Not stated' }, ...choicesOf(TEST_TERM_LABELS)];
const TERMS = [
  { field: 'deliverables', label: 'Deliverables', example: 'Three sketches, then one final file' },
  { field: 'usageRights', label: 'Usage rights', example: 'Print and web, worldwide, two years' },
  { field: 'credit', label: 'Credit', example: 'Named in the end titles' },
] as const;

interface ExtrasProps {
  index: number;
  uploads: Uploads;
  uploadsError: string | undefined;
}

function Extras({ index, uploads, uploadsError }: ExtrasProps): ReactElement {
  const { control } = useFormContext<PostingValues>();
  const role = `roles.${index}` as const;
  // Watching the whole role would render every fold again for each key of its description.
  const [skills, asked, testTerms] = useWatch({
    control,
    name: [`${role}.skills`, `${role}.questions`, `${role}.testTerms`],
  });
  const terms = useWatch({ control, name: TERMS.map(({ field }) => `${role}.${field}` as const) });
  const statedTerms = joinFacts(
    ...TERMS.map(({ label }, turn) => terms[turn] && label),
    testTerms && TEST_TERM_LABELS[testTerms],
  );
  const [questions, files] = [asked.length, uploads.items.length];

  return (
    <>
      <Fold
        icon="ribbon-outline"
        title="Skills"
        summary={joinFacts(...skills) || 'Help the right people find it'}
        fields={[`${role}.skills`]}
      >
        <FaultTarget fields={[`${role}.skills`]}>
          <FormTags
            control={control}
            name={`${role}.skills`}
            label="Skills"
            hideLabel
            placeholder="Add a skill"
          />
        </FaultTarget>
      </Fold>
      <Fold
        icon="images-outline"
        title="References"
        summary={files > 0 ? plural(files, 'file') : 'Pictures or a PDF brief'}
        fields={[`${role}.references`]}
      >
        <FaultTarget fields={[`${role}.references`]}>
          <AttachmentsField uploads={uploads} error={uploadsError} />
        </FaultTarget>
      </Fold>
      <Fold
        icon="help-circle-outline"
        title="Questions"
        summary={
          questions > 0 ? plural(questions, 'question') : `Ask applicants up to ${JOB_LIMITS.questions}`
        }
        fields={[`${role}.questions`]}
      >
        <QuestionFields role={index} />
      </Fold>
      <Fold
        icon="document-text-outline"
        title="Terms"
        summary={statedTerms || 'Deliverables, rights, credit, test work'}
        fields={TERMS.map(({ field }) => `${role}.${field}`)}
      >
        {TERMS.map(({ field, label, example }) => (
          <FormText
            key={field}
            control={control}
            name={`${role}.${field}`}
            label={label}
            placeholder={example}
            lines={2}
            max={JOB_LIMITS.terms}
          />
        ))}
        <FormSelect control={control} name={`${role}.testTerms`} label="Test work" choices={TEST_CHOICES} />
      </Fold>
    </>
  );
}

interface RoleFieldsProps {
  index: number;
  /** A single job has its own place and dates. A project's roles start with the project's. */
  standalone?: boolean;
  /** Draws nothing, while its files go on uploading. */
  folded?: boolean;
}

export function RoleFields({
  index,
  standalone = false,
  folded = false,
}: RoleFieldsProps): ReactElement | null {
  const { control } = useFormContext<PostingValues>();
  const role = `roles.${index}` as const;
  const { field: references, fieldState } = useController({ control, name: `${role}.references` });
  const uploads = useUploads({
    max: JOB_LIMITS.references,
    kinds: ['image', 'document'],
    initial: references.value,
    onChange: references.onChange,
  });
  if (folded) return null;

  return (
    <>
      <FormText
        control={control}
        name={`${role}.title`}
        label={standalone ? 'Title' : 'Role title'}
        placeholder="Such as Album cover illustrator"
        max={LIMITS.title}
      />
      <FormText
        control={control}
        name={`${role}.description`}
        label="Description"
        placeholder="What is the work, and who would suit it?"
        lines={4}
        max={LIMITS.jobDescription}
      />
      <FaultTarget fields={[`${role}.artType`, `${role}.jobType`]}>
        <FieldPair>
          <FormSelect
            control={control}
            name={`${role}.artType`}
            label="Art type"
            choices={ART_TYPE_CHOICES}
          />
          <FormSelect
            control={control}
            name={`${role}.jobType`}
            label="Job type"
            choices={JOB_TYPE_CHOICES}
          />
        </FieldPair>
      </FaultTarget>
      <Section
        title="Pay"
        hint="Optional. For an exact amount, enter it in both. For unpaid work, enter a maximum of 0."
      >
        <PayFields prefix={`${role}.`} />
      </Section>
      {standalone && <PlaceFields />}
      <Section title="Applications">
        <FaultTarget fields={[`${role}.deadline`]}>
          <FormDate
            control={control}
            name={`${role}.deadline`}
            label="Deadline"
            optional
            min={toDay()}
            hint="Closes at the end of that day, your time"
          />
        </FaultTarget>
        <FormText
          control={control}
          name={`${role}.openings`}
          label="Openings"
          inputMode="numeric"
          hint="How many people you will hire"
        />
      </Section>
      <View>
        {standalone ? <WorkDatesFold /> : <RoleSettingFold index={index} />}
        <Extras index={index} uploads={uploads} uploadsError={fieldState.error?.message} />
      </View>
    </>
  );
}
