import { api, type InvitableJob, type ProfileCard } from '@creative-network/contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActingAsRow } from '@/features/switcher';
import { Button, EmptyState, PagedList, Row, Sheet, StatusPill, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, plural, useApiMutation, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';

interface InviteToApplySheetProps {
  profile: Pick<ProfileCard, 'id' | 'displayName'>;
  visible: boolean;
  onClose: () => void;
}

export function InviteToApplySheet({ profile, visible, onClose }: InviteToApplySheetProps): ReactElement {
  // It lists the jobs again on coming back from a screen that it opened, such as the job form.
  const isFocused = useIsFocused();
  const jobs = usePagedQuery(
    api.listInvitableJobs,
    visible && isFocused ? { params: { id: profile.id } } : null,
  );
  const invitation = useApiMutation(api.inviteToApply, {
    successMessage: `${isolate(profile.displayName)} is invited`,
  });
  const left = jobs.firstPage?.invitationsLeft;

  function renderJob({ job, state }: InvitableJob): ReactElement {
    return (
      <Row
        title={job.title}
        subtitle={job.projectTitle}
        trailing={
          state === 'invitable' ? (
            <Button
              small
              label="Invite"
              accessibilityLabel={`Invite to ${job.title}`}
              disabled={left === 0}
              loading={invitation.pendingArgs?.params.id === job.id}
              onPress={() => invitation.mutate({ params: { id: job.id }, body: { profileId: profile.id } })}
            />
          ) : (
            <StatusPill label={state === 'invited' ? 'Invited' : 'Applied'} tone="success" icon="checkmark" />
          )
        }
      />
    );
  }

  return (
    <Sheet
      fill
      visible={visible}
      title={`Invite to apply: ${isolate(profile.displayName)}`}
      onClose={onClose}
    >
      <PagedList
        query={jobs}
        inset={space.lg}
        keyOf={({ job }) => job.id}
        renderItem={renderJob}
        header={
          <View style={styles.header}>
            <ActingAsRow label="Inviting as" />
            {left !== undefined && jobs.items.length > 0 && (
              <Text variant="small" color={left === 0 ? 'warning' : 'secondary'}>
                {left === 0
                  ? 'You have used all of today’s invitations.'
                  : `${plural(left, 'invitation')} left today`}
              </Text>
            )}
          </View>
        }
        empty={
          <EmptyState
            icon="briefcase-outline"
            title="No open jobs"
            message="Post a job as this profile, then invite them to it."
            action={{ label: 'Post a job', onPress: () => openScreen('JobForm') }}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
