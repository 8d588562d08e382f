import { api, DECISIONS, type Application } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, QueryView, Screen, showMenu } from '@/shared/components';
import { openScreen, type ScreenProps } from '@/shared/routes';
import { useApiQuery } from '@/shared/services';
import { space } from '@/styles';
import { DecisionButtons } from '../../components/DecisionButtons';
import { useReviewQueue } from '../../services/reviewQueue';
import { useDecisions } from '../../services/useDecisions';
import { chooseOne, DECISION_WORDS } from '../../services/wording';
import { ApplyAction } from '../apply/ApplyAction';
import { DecisionSheet } from '../decide/DecisionSheet';
import { ApplicationBody } from './ApplicationBody';
import { useApplication } from './useApplication';

function ApplyAgain({ jobId }: { jobId: string }): ReactNode {
  const job = useApiQuery(api.getJob, { params: { id: jobId } }).data;
  return job && <ApplyAction job={job} />;
}

export function ApplicationScreen({ route, navigation }: ScreenProps<'Application'>): ReactElement {
  const { applicationId } = route.params;
  const { query, withdraw } = useApplication(applicationId);
  const queue = useReviewQueue(applicationId, query.data);
  const show = (id: string | undefined): void =>
    id ? navigation.setParams({ applicationId: id }) : undefined;
  const decisions = useDecisions({
    onDecided: ([decidedId]) => decidedId === applicationId && show(queue?.nextId),
    onUndone: ([decidedId]) => navigation.isFocused() && show(decidedId),
  });

  function actionsFor(application: Application): ReactNode {
    const { job, side, status, applicant } = application;
    if (!job) return null;
    if (side === 'applicant') return status === 'withdrawn' && job.isOpen && <ApplyAgain jobId={job.id} />;
    if (status === 'withdrawn') return null;

    const chosen = chooseOne(job.id, application);
    const withMessage = DECISIONS.filter((decision) => decision !== status).map((decision) => ({
      label: `${DECISION_WORDS[decision].verb} with a message`,
      icon: DECISION_WORDS[decision].icon,
      onPress: () => decisions.propose({ chosen, status: decision }),
    }));
    return (
      <View style={styles.bar}>
        <DecisionButtons
          name={applicant.displayName}
          status={status}
          sending={decisions.sendingFor(applicationId)}
          onDecide={(decision) => decisions.decide({ chosen, status: decision })}
        />
        <IconButton
          icon="chatbox-ellipses-outline"
          label="Decide with a message"
          onPress={() => showMenu(applicant.displayName, withMessage)}
          style={styles.tucked}
        />
      </View>
    );
  }

  const isStepping = queue !== null && queue.length > 1;

  return (
    <Screen
      title={isStepping ? `${queue.position} of ${queue.length}` : 'Application'}
      actions={
        isStepping && (
          <>
            <IconButton
              icon="md:chevron-left"
              size={30}
              label="Previous applicant"
              disabled={!queue.previousId}
              onPress={() => show(queue.previousId)}
            />
            <IconButton
              icon="md:chevron-right"
              size={30}
              label="Next applicant"
              disabled={!queue.nextId}
              onPress={() => show(queue.nextId)}
            />
          </>
        )
      }
    >
      <QueryView
        query={query}
        missing={
          <EmptyState
            icon="document-outline"
            title="This application is not available"
            message="It may belong to another of your profiles."
            action={{ label: 'Open My jobs', onPress: () => openScreen('MyJobs') }}
          />
        }
      >
        {(application) => (
          <ApplicationBody
            key={application.id}
            application={application}
            actions={actionsFor(application)}
            onWithdraw={withdraw}
          />
        )}
      </QueryView>
      <DecisionSheet decisions={decisions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // The icon has padding of its own, and without this Hire would not fit a narrow phone.
  tucked: { marginRight: -space.sm },
});
