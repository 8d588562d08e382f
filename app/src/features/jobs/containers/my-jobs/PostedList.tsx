import { api, type JobStatus } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState, IconButton, PagedList, Row } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { joinFacts, plural, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { JobsSkeleton } from '../../components/JobsSkeleton';
import { confirmDeletion } from '../../services/confirmDeletion';
import { usePostingDrafts, type PostingDraft } from '../../services/postingDrafts';
import { JobCard } from '../card/JobCard';

const VIEWS: { status?: JobStatus; label: string; empty: string }[] = [
  { label: 'All', empty: 'Nothing posted yet' },
  { status: 'open', label: 'Open', empty: 'No open jobs' },
  { status: 'draft', label: 'Drafts', empty: 'No drafts' },
  { status: 'closed', label: 'Closed', empty: 'No closed jobs' },
];

function DraftRow({ draft }: { draft: PostingDraft }): ReactElement {
  async function discard(): Promise<void> {
    if (await confirmDeletion('Discard this draft?', 'Discard')) draft.discard();
  }
  return (
    <Row
      icon="create-outline"
      title={draft.title}
      subtitle={joinFacts('Draft on this device', draft.roles !== null && plural(draft.roles, 'role'))}
      onPress={() => openScreen('JobForm', draft.params)}
      trailing={<IconButton icon="trash-outline" label={`Discard ${draft.title}`} onPress={discard} />}
      style={styles.draft}
    />
  );
}

export function PostedList(): ReactElement {
  const [status, setStatus] = useState<JobStatus>();
  const jobs = usePagedQuery(api.listPostedJobs, { query: { status } });
  const allDrafts = usePostingDrafts();
  const drafts = status === undefined || status === 'draft' ? allDrafts : [];
  const emptyTitle = VIEWS.find((view) => view.status === status)?.empty ?? '';

  return (
    <PagedList
      query={jobs}
      header={
        <View style={styles.header}>
          <ChipRow>
            {VIEWS.map((view) => (
              <Chip
                key={view.label}
                label={view.label}
                selected={view.status === status}
                onPress={() => setStatus(view.status)}
              />
            ))}
          </ChipRow>
          {drafts.map((draft) => (
            <DraftRow key={JSON.stringify(draft.params)} draft={draft} />
          ))}
        </View>
      }
      renderItem={(job) => <JobCard job={job} hidePoster />}
      skeleton={<JobsSkeleton />}
      empty={
        drafts.length > 0 ? (
          <View />
        ) : (
          <EmptyState
            icon="megaphone-outline"
            title={emptyTitle}
            message="Post a job, or a project with several roles, as this profile."
            action={{ label: 'Post a job', onPress: () => openScreen('JobForm') }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  draft: { marginVertical: space.xs },
});
