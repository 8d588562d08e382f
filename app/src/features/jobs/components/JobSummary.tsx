import {
  APPLICATION_STATUS_LABELS,
  ART_TYPE_LABELS,
  formatPay,
  JOB_TYPE_LABELS,
  payKind,
  type JobCard,
  type PayKind,
} from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Box, StatusPill, Text } from '@/shared/components';
import { describeAge, joinFacts, plural } from '@/shared/services';
import { size, space, type ColorName } from '@/styles';
import { describeClosing, describePlace } from '../services/wording';

const PAY_COLORS: Record<PayKind, ColorName> = { paid: 'brand', unpaid: 'warning', not_stated: 'secondary' };

const APPLIED_MARKS = {
  submitted: { tone: 'success', icon: 'checkmark', label: 'Applied' },
  shortlisted: { tone: 'brand', icon: 'star', label: APPLICATION_STATUS_LABELS.shortlisted },
  hired: { tone: 'success', icon: 'checkmark', label: APPLICATION_STATUS_LABELS.hired },
  rejected: { label: APPLICATION_STATUS_LABELS.rejected },
  withdrawn: null,
} as const;

export function StateMarks({ job, note }: { job: JobCard; note?: string | false }): ReactElement {
  const closing = job.status === 'open' && job.closesAt ? describeClosing(job.closesAt) : null;
  const age = describeAge(job.status === 'draft' ? 'Started' : 'Posted', job.createdAt);
  const applied = job.myApplication && APPLIED_MARKS[job.myApplication.status];
  return (
    <Box style={styles.marks}>
      {applied && <StatusPill {...applied} />}
      {job.status === 'closed' && <StatusPill icon="lock-closed-outline" label="Closed" />}
      {job.status === 'draft' && <StatusPill tone="warning" icon="create-outline" label="Draft" />}
      {closing?.isSoon && <StatusPill tone="warning" icon="time-outline" label={closing.label} />}
      <Text variant="detail" color="secondary" style={styles.shrink}>
        {joinFacts(note, age, closing && !closing.isSoon && closing.label)}
      </Text>
    </Box>
  );
}

interface JobSummaryProps {
  job: JobCard;
  /** Leaves out who is hiring, where the page already says so. */
  hidePoster?: boolean;
  hideProject?: boolean;
}

/** The inside of a job's card. Its first lines keep clear of a button in the corner. */
export function JobSummary({ job, hidePoster, hideProject }: JobSummaryProps): ReactElement {
  const byline = joinFacts(!hidePoster && job.poster.displayName, !hideProject && job.project?.title);
  const pay = payKind(job);
  return (
    <>
      <Box style={styles.head}>
        {!hidePoster && <Avatar profile={job.poster} size="post" />}
        <Box style={styles.names}>
          <Text weight="bold" align="left" numberOfLines={3}>
            {job.title}
          </Text>
          {byline ? (
            <Text variant="small" color="secondary" align="left" numberOfLines={1}>
              {byline}
            </Text>
          ) : null}
        </Box>
      </Box>
      <Box style={styles.facts}>
        <Text weight={pay === 'not_stated' ? 'regular' : 'semibold'} color={PAY_COLORS[pay]}>
          {formatPay(job)}
        </Text>
        <Text variant="small" align="left">
          {joinFacts(describePlace(job), JOB_TYPE_LABELS[job.jobType], ART_TYPE_LABELS[job.artType])}
        </Text>
      </Box>
      <StateMarks job={job} note={job.openings > 1 && plural(job.openings, 'opening')} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: size.target - space.sm },
  names: { flex: 1 },
  facts: { gap: 2 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  shrink: { flexShrink: 1 },
});
