import type { Application } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState, IconButton, PagedList, QueryView, Screen, showMenu } from '@/shared/components';
import { openScreen, replaceScreen, type ScreenProps } from '@/shared/routes';
import { ApplicantCard } from '../../components/ApplicantCard';
import { NextStepCard } from '../../components/NextStepCard';
import { NoApplicants } from '../../components/NoApplicants';
import { SelectionBar } from '../../components/SelectionBar';
import { openFromList } from '../../services/reviewQueue';
import { useDecisions } from '../../services/useDecisions';
import { chooseMany, chooseOne, isFinished } from '../../services/wording';
import { DecisionSheet } from '../decide/DecisionSheet';
import { FinishHiringSheet } from '../decide/FinishHiringSheet';
import { ApplicantsHeader } from './ApplicantsHeader';
import { EVERYONE } from './applicantView';
import { useApplicants } from './useApplicants';

/** From this scale on, the next step scrolls with the list, because it would leave the list no room. */
const LARGE_TEXT = 1.4;

export function ApplicantsScreen({ route, navigation }: ScreenProps<'Applicants'>): ReactElement {
  const { jobId } = route.params;
  const applicants = useApplicants({ route, navigation });
  const { overview, list, view, filter, changeView, selection } = applicants;
  const decisions = useDecisions({ onDecided: applicants.deselect });
  const [isFinishing, setIsFinishing] = useState(false);
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_TEXT;
  const role = overview.data?.roles.find(({ id }) => id === jobId);

  function chooseRole(id: string): void {
    // The status is kept for comparing shortlists, unless it would hide all of that role's applicants.
    const counts = overview.data?.roles.find((other) => other.id === id)?.counts;
    changeView({ ...EVERYONE, status: view.status !== 'all' && counts?.[view.status] ? view.status : 'all' });
    navigation.setParams({ jobId: id });
  }

  function showActions(): void {
    if (!role) return;
    const hasRows = list.items.length > 0;
    showMenu(role.title, [
      hasRows &&
        view.status !== 'withdrawn' && {
          label: applicants.selectAllLabel,
          icon: 'checkmark-done-outline',
          onPress: applicants.selectAll,
        },
      hasRows && {
        label: 'Export this list as CSV',
        icon: 'download-outline',
        onPress: () => applicants.exportList(role.title),
      },
      { label: 'View the job', icon: 'briefcase-outline', onPress: () => openScreen('JobDetail', { jobId }) },
      !isFinished(role) && {
        label: 'Finish hiring',
        icon: 'flag-outline',
        onPress: () => setIsFinishing(true),
      },
    ]);
  }

  function renderApplicant(application: Application): ReactElement {
    const { id, applicantId } = application;
    return (
      <ApplicantCard
        application={application}
        selected={selection.has(id)}
        sending={decisions.sendingFor(id)}
        onOpen={() => openFromList(application, filter)}
        onOpenProfile={() => openScreen('Profile', { profileId: applicantId })}
        onSelect={() => applicants.toggle(id)}
        onDecide={(status) => decisions.decide({ chosen: chooseOne(jobId, application), status })}
      />
    );
  }

  const nextStep = role && (
    <NextStepCard
      role={role}
      roles={overview.data?.roles ?? []}
      onFinish={() => setIsFinishing(true)}
      onChooseRole={chooseRole}
    />
  );

  return (
    <Screen
      title="Applicants"
      actions={role && <IconButton icon="md:more-vert" label="More actions" onPress={showActions} />}
      footer={
        selection.size > 0 && (
          <SelectionBar
            count={selection.size}
            selectAllLabel={applicants.selectAllLabel}
            isSelectingAll={applicants.isSelectingAll}
            onSelectAll={applicants.selectAll}
            onClear={() => applicants.deselect(selection)}
            onDecide={(status) => decisions.propose({ chosen: chooseMany(jobId, [...selection]), status })}
          />
        )
      }
    >
      <QueryView
        query={overview}
        missing={
          <EmptyState
            icon="lock-closed-outline"
            title="These applicants are not available"
            message="Only the profile that posted a job sees its applicants."
            action={{ label: 'View the job', onPress: () => replaceScreen('JobDetail', { jobId }) }}
          />
        }
      >
        {(loaded) =>
          role && (
            <>
              {!hasLargeText && nextStep}
              <PagedList
                query={list}
                header={
                  <>
                    {hasLargeText && nextStep}
                    <ApplicantsHeader
                      overview={loaded}
                      role={role}
                      view={view}
                      onChangeView={changeView}
                      onChooseRole={chooseRole}
                    />
                  </>
                }
                renderItem={renderApplicant}
                empty={
                  <NoApplicants
                    role={role}
                    status={view.status}
                    onShowEveryone={() => changeView(EVERYONE)}
                  />
                }
                onRefresh={overview.refetch}
              />
            </>
          )
        }
      </QueryView>
      <DecisionSheet decisions={decisions} />
      <FinishHiringSheet jobId={jobId} visible={isFinishing} onClose={() => setIsFinishing(false)} />
    </Screen>
  );
}
