import type { JobCard as JobCardData } from '@creative-network/contract';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, StatusPill, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { joinFacts, plural } from '@/shared/services';
import { JobSummary } from '../../components/JobSummary';
import { SaveJobButton } from './SaveJobButton';

function ApplicantCounts({
  job,
  counts,
}: {
  job: JobCardData;
  counts: NonNullable<JobCardData['applicants']>;
}): ReactElement {
  return (
    <>
      {counts.unseen > 0 && <StatusPill tone="brand" label={`${counts.unseen} new`} style={styles.pill} />}
      <Text variant="small" color="secondary" style={styles.progress}>
        {joinFacts(
          counts.hired > 0 && `${counts.hired} of ${job.openings} hired`,
          job.status === 'closed' && counts.undecided > 0 && `${counts.undecided} to answer`,
        )}
      </Text>
      <Button
        small
        variant={counts.unseen > 0 ? 'filled' : 'outline'}
        label={plural(counts.total, 'applicant')}
        accessibilityLabel={`${plural(counts.total, 'applicant')} for ${job.title}`}
        onPress={() => openScreen('Applicants', { jobId: job.id })}
      />
    </>
  );
}

/** A job in any list. Its poster gets the way to the applicants, and everyone else a bookmark. */
export function JobCard(props: ComponentProps<typeof JobSummary>): ReactElement {
  const { job } = props;
  return (
    <Card
      bar
      onPress={() => openScreen('JobDetail', { jobId: job.id })}
      corner={!job.applicants && <SaveJobButton job={job} />}
      footer={
        job.applicants && job.applicants.total > 0 && <ApplicantCounts job={job} counts={job.applicants} />
      }
    >
      <JobSummary {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 }, pill: { alignSelf: 'center' } });
