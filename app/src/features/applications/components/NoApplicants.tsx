import type { ApplicationStatus, RoleProgress } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { EmptyState } from '@/shared/components';
import { linkTo, openScreen } from '@/shared/routes';
import { shareLink } from '@/shared/services';
import { applicantCount } from '../services/wording';

const NOBODY_WITH: Record<ApplicationStatus, string> = {
  submitted: 'Nobody left to review',
  shortlisted: 'Nobody is shortlisted',
  hired: 'Nobody is hired',
  rejected: 'Nobody was turned down',
  withdrawn: 'Nobody has withdrawn',
};

interface NoApplicantsProps {
  role: RoleProgress;
  status: ApplicationStatus | 'all';
  onShowEveryone: () => void;
}

/** Says why the list is empty: nobody applied, nobody has this status, or the search and filter leave nobody. */
export function NoApplicants({ role, status, onShowEveryone }: NoApplicantsProps): ReactElement {
  const showEveryone = { label: 'Show everyone', onPress: onShowEveryone };
  if (applicantCount(role) === 0) {
    if (!role.isOpen) {
      const viewJob = { label: 'View the job', onPress: () => openScreen('JobDetail', { jobId: role.id }) };
      return (
        <EmptyState
          icon="people-outline"
          title="No applicants"
          message="This job is not taking applications."
          action={viewJob}
        />
      );
    }
    return (
      <EmptyState
        icon="people-outline"
        title="No applicants yet"
        message="Share the job, or open a creator's profile and invite them to apply."
        action={{
          label: 'Share the job',
          onPress: () => shareLink(linkTo('JobDetail', { jobId: role.id }), role.title),
        }}
      />
    );
  }
  if (status !== 'all' && role.counts[status] === 0)
    return <EmptyState icon="people-outline" title={NOBODY_WITH[status]} action={showEveryone} />;
  return (
    <EmptyState
      icon="funnel-outline"
      title="Nobody matches"
      message="Change the search or the filter."
      action={showEveryone}
    />
  );
}
