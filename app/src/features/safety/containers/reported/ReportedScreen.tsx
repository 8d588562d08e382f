import { api, type ReportTarget } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, Card, EmptyState, PagedList, Screen, Text } from '@/shared/components';
import { formatDate, isolate, joinFacts, useApiMutation, usePagedQuery } from '@/shared/services';
import { SHOWN_IN } from '../../services/hiding';
import { REASON_LABELS } from '../../services/reasons';

const LEADS: Record<ReportTarget, string> = { post: 'A post by', job: 'A job by', profile: 'The profile of' };

export function ReportedScreen(): ReactElement {
  const reports = usePagedQuery(api.listReports);
  const withdraw = useApiMutation(api.withdrawReport, {
    refresh: [...SHOWN_IN.profile, 'search'],
    successMessage: 'Report withdrawn',
  });

  return (
    <Screen title="Reported">
      <PagedList
        query={reports}
        renderItem={({ id, targetKind, owner, reason, createdAt }) => {
          const title = `${LEADS[targetKind]} ${isolate(owner.displayName)}`;
          return (
            <Card
              footer={
                <Button
                  small
                  grow
                  variant="outline"
                  label="Withdraw and show again"
                  accessibilityLabel={`Withdraw and show again: ${title}`}
                  loading={withdraw.pendingArgs?.params.id === id}
                  onPress={() => withdraw.mutate({ params: { id } })}
                />
              }
            >
              <Text weight="semibold" numberOfLines={3}>
                {title}
              </Text>
              <Text variant="small" color="secondary">
                {joinFacts(REASON_LABELS[reason], formatDate(createdAt))}
              </Text>
            </Card>
          );
        }}
        empty={
          <EmptyState
            icon="flag-outline"
            title="Nothing is reported"
            message="A post, job or profile that you report is hidden from you, and listed here."
          />
        }
      />
    </Screen>
  );
}
