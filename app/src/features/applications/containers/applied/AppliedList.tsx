import { api, type Application } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, PagedList, StatusPill } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useApiMutation, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { JobBriefCard } from '../../components/JobBriefCard';
import { StandingMarks } from '../../components/StandingMarks';
import { openFromList } from '../../services/reviewQueue';

const INVITATIONS_SHOWN = 3;

function renderApplication(application: Application): ReactElement {
  return (
    <JobBriefCard job={application.job} onPress={() => openFromList(application)}>
      <StandingMarks application={application} />
    </JobBriefCard>
  );
}

/** What the active profile applied to, under the invitations that it has not answered. */
export function AppliedList(): ReactElement {
  const applications = usePagedQuery(api.listMyApplications);
  const invitations = usePagedQuery(api.listJobInvitations, { query: { limit: INVITATIONS_SHOWN } });
  const dismiss = useApiMutation(api.dismissJobInvitation);

  const header = invitations.items.length > 0 && (
    <View style={styles.invitations}>
      {invitations.items.map(({ id, job }) => (
        <JobBriefCard
          key={id}
          job={job}
          footer={
            <>
              <Button
                small
                grow
                label="See the job"
                onPress={() => openScreen('JobDetail', { jobId: job.id })}
              />
              <Button
                small
                grow
                variant="outline"
                label="Not for me"
                loading={dismiss.pendingArgs?.params.id === id}
                onPress={() => dismiss.mutate({ params: { id } })}
              />
            </>
          }
        >
          <StatusPill label="Invited to apply" tone="brand" icon="mail-outline" />
        </JobBriefCard>
      ))}
      {invitations.hasMore && (
        <Button
          variant="text"
          label="More invitations"
          loading={invitations.isLoadingMore}
          onPress={invitations.loadMore}
        />
      )}
    </View>
  );

  return (
    <PagedList
      query={applications}
      header={<View style={styles.header}>{header}</View>}
      renderItem={renderApplication}
      onRefresh={invitations.refresh}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title="No applications yet"
          message="Apply to a job, and follow each step here until you have an answer."
          action={{ label: 'Browse jobs', onPress: () => openScreen('Jobs') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
  invitations: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.sm },
});
