import {
  APPLICATION_STATUS_LABELS,
  APPLICATION_STATUSES,
  type HiringOverview,
  type RoleProgress,
} from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, IconButton, SearchPill, Tabs, Text, type Choice } from '@/shared/components';
import { isolate, joinFacts, plural } from '@/shared/services';
import { space } from '@/styles';
import { AnswerFilterSheet } from '../../components/AnswerFilterSheet';
import { RoleRail } from '../../components/RoleRail';
import { applicantCount, progressOf } from '../../services/wording';
import type { ApplicantView } from './applicantView';

interface ApplicantsHeaderProps {
  overview: HiringOverview;
  role: RoleProgress;
  view: ApplicantView;
  onChangeView: (change: Partial<ApplicantView>) => void;
  onChooseRole: (jobId: string) => void;
}

function statusTabs(role: RoleProgress): Choice<ApplicantView['status']>[] {
  const labels = { ...APPLICATION_STATUS_LABELS, submitted: 'To review' };
  return [
    { value: 'all', label: `All ${applicantCount(role)}` },
    ...APPLICATION_STATUSES.map((status) => ({
      value: status,
      label: `${labels[status]} ${role.counts[status]}`,
    })),
  ];
}

export function ApplicantsHeader({
  overview,
  role,
  view,
  onChangeView,
  onChooseRole,
}: ApplicantsHeaderProps): ReactElement {
  const [isFiltering, setIsFiltering] = useState(false);
  const { projectTitle, roles, questions } = overview;
  const answered = questions.filter(({ questionId }) => view.answers[questionId] !== undefined);
  const hasApplicants = applicantCount(role) > 0;
  const filterCount = answered.length + (view.unseen ? 1 : 0);

  return (
    <View style={styles.header}>
      {roles.length > 1 ? (
        <>
          <Text variant="small" weight="semibold" color="secondary" numberOfLines={1} style={styles.job}>
            {joinFacts(projectTitle, plural(roles.length, 'role'))}
          </Text>
          <RoleRail roles={roles} currentId={role.id} onChoose={onChooseRole} />
        </>
      ) : (
        <View style={styles.job}>
          <Text variant="heading" numberOfLines={3}>
            {role.title}
          </Text>
          <Text variant="small" color="secondary">
            {progressOf(role)}
          </Text>
        </View>
      )}
      {hasApplicants && (
        <View style={styles.search}>
          <SearchPill
            label="Search applicants"
            value={view.q}
            onSearch={(q) => onChangeView({ q })}
            style={styles.fill}
          />
          <IconButton
            icon="options-outline"
            label="Filter applicants"
            badge={filterCount}
            onPress={() => setIsFiltering(true)}
          />
        </View>
      )}
      {filterCount > 0 && (
        <ChipRow scroll style={styles.chips}>
          {view.unseen && <Chip label="Not yet opened" onRemove={() => onChangeView({ unseen: false })} />}
          {answered.map(({ questionId, question }) => (
            <Chip
              key={questionId}
              label={`${view.answers[questionId] ? 'Yes' : 'No'}: ${isolate(question)}`}
              onRemove={() => onChangeView({ answers: { ...view.answers, [questionId]: undefined } })}
            />
          ))}
        </ChipRow>
      )}
      {hasApplicants && (
        <Tabs tabs={statusTabs(role)} value={view.status} onChange={(status) => onChangeView({ status })} />
      )}
      <AnswerFilterSheet
        visible={isFiltering}
        questions={questions}
        value={view}
        onChange={({ unseen, answers }) => onChangeView({ unseen, answers })}
        onClose={() => setIsFiltering(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.sm },
  job: { paddingHorizontal: space.md },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
  },
  chips: { paddingHorizontal: space.sm },
  fill: { flex: 1 },
});
