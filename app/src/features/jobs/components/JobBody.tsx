import { ART_TYPE_LABELS, formatPay, JOB_TYPE_LABELS, payKind, type Job } from '@creative-network/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaCarousel } from '@/features/media';
import { Chip, ChipRow, FactRow, LinkedText, Section, Text } from '@/shared/components';
import { joinFacts, plural } from '@/shared/services';
import { space } from '@/styles';
import {
  describeClosingTime,
  describePlace,
  describeWorkDates,
  TEST_TERM_LABELS,
  type Setting,
} from '../services/wording';

/** A longer title is set smaller, so that the pay still shows under it. */
const LONG_TITLE = 40;

/** What an applicant reads, which a form's preview can supply as well as the server. */
export type JobContent = Omit<
  Job,
  | 'id'
  | 'posterId'
  | 'poster'
  | 'project'
  | 'createdAt'
  | 'saved'
  | 'myApplication'
  | 'applicants'
  | 'own'
  | 'posterRecord'
  | 'otherRoles'
  | 'timeZone'
  | 'deadline'
  | 'questions'
> & { questions: Omit<Job['questions'][number], 'id'>[] };

export function SettingFacts({ setting }: { setting: Setting }): ReactElement {
  const [place, dates] = [describePlace(setting), describeWorkDates(setting)];
  return (
    <>
      {place && (
        <FactRow icon={setting.location ? 'location-outline' : 'globe-outline'} label="Place" value={place} />
      )}
      {dates && <FactRow icon="calendar-outline" label="Work dates" value={dates} />}
    </>
  );
}

function Labelled({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <LinkedText selectable text={value} />
    </View>
  );
}

function Terms({ job }: { job: JobContent }): ReactElement | null {
  const terms = Object.entries({
    Deliverables: job.deliverables,
    'Usage rights': job.usageRights,
    Credit: job.credit,
    'Test work': job.testTerms && TEST_TERM_LABELS[job.testTerms],
  }).flatMap(([label, value]) => (value ? [<Labelled key={label} label={label} value={value} />] : []));
  return terms.length > 0 ? <Section title="Terms">{terms}</Section> : null;
}

function References({ media }: { media: Job['references'] }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Section title="References">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <MediaCarousel media={media} width={width} />}
      </View>
    </Section>
  );
}

/** `byline` goes under the title: who is hiring, and for which project. */
export function JobBody({ job, byline }: { job: JobContent; byline?: ReactNode }): ReactElement {
  return (
    <>
      <View style={styles.title}>
        <Text
          role="heading"
          aria-level={2}
          variant={job.title.length > LONG_TITLE ? 'name' : 'title'}
          maxFontSizeMultiplier={1.3}
          selectable
        >
          {job.title}
        </Text>
        <Text color="secondary">
          {joinFacts(
            JOB_TYPE_LABELS[job.jobType],
            ART_TYPE_LABELS[job.artType],
            job.openings > 1 && plural(job.openings, 'opening'),
          )}
        </Text>
      </View>
      {byline}
      <View style={styles.facts}>
        <FactRow
          icon="cash-outline"
          label="Pay"
          value={payKind(job) === 'not_stated' ? 'Not stated' : formatPay(job)}
        />
        <SettingFacts setting={job} />
        {job.closesAt && job.status !== 'closed' && (
          <FactRow
            icon="time-outline"
            label="Apply by, in your time zone"
            value={describeClosingTime(job.closesAt)}
          />
        )}
      </View>
      <Section title="About the job">
        <LinkedText selectable text={job.description} />
      </Section>
      {job.skills.length > 0 && (
        <Section title="Skills">
          <ChipRow>
            {job.skills.map((skill) => (
              <Chip key={skill} label={skill} />
            ))}
          </ChipRow>
        </Section>
      )}
      {job.references.length > 0 && <References media={job.references} />}
      <Terms job={job} />
      {job.questions.length > 0 && (
        <Section title="Applicants are asked">
          {job.questions.map(({ text, kind, required }) => (
            <Labelled
              key={text}
              label={joinFacts(
                kind === 'yes_no' ? 'Yes or no' : 'Written answer',
                required ? 'Required' : 'Optional',
              )}
              value={text}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { gap: space.xs }, facts: { gap: space.sm } });
