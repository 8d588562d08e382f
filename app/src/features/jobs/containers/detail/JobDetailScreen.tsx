import { api, type Job } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApplyAction, SentApplicationRow } from '@/features/applications';
import { useSafety } from '@/features/safety';
import {
  Button,
  EmptyState,
  FormScreen,
  IconButton,
  PersonRow,
  QueryView,
  Row,
  Screen,
  Section,
  showMenu,
} from '@/shared/components';
import { linkTo, openScreen, useLeave, type ScreenProps } from '@/shared/routes';
import { isolate, shareLink, switchProfile, useActiveProfile, useApiQuery } from '@/shared/services';
import { space } from '@/styles';
import { JobBody } from '../../components/JobBody';
import { StateMarks } from '../../components/JobSummary';
import { PosterRecord } from '../../components/PosterRecord';
import { JobCard } from '../card/JobCard';
import { SaveJobButton } from '../card/SaveJobButton';
import { usePosterActions } from './usePosterActions';

function Byline({ job }: { job: Job }): ReactElement {
  const { project, myApplication } = job;
  return (
    <View style={styles.byline}>
      <StateMarks job={job} />
      {myApplication && <SentApplicationRow application={myApplication} />}
      <PersonRow profile={job.poster} chevron />
      {project && (
        <Row
          icon="albums-outline"
          title={project.title}
          subtitle="See the whole project"
          chevron
          onPress={() => openScreen('Project', { projectId: project.id })}
        />
      )}
    </View>
  );
}

function JobPage({ job }: { job: Job }): ReactElement {
  const isPoster = useActiveProfile().id === job.posterId;
  const poster = usePosterActions(job);
  const safety = useSafety({ kind: 'job', id: job.id, owner: job.poster }, useLeave());
  const menu = isPoster ? poster.menu : safety.actions;

  function footer(): ReactElement {
    if (isPoster) return <>{poster.buttons}</>;
    if (job.own)
      return (
        <Button
          grow
          variant="outline"
          label={`Manage as ${isolate(job.poster.displayName)}`}
          onPress={() => switchProfile(job.posterId)}
        />
      );
    return (
      <>
        <SaveJobButton job={job} />
        <ApplyAction job={job} />
      </>
    );
  }

  return (
    <FormScreen
      title="Job"
      footer={footer()}
      actions={
        <>
          {job.status !== 'draft' && (
            <IconButton
              icon="md:share"
              label="Share"
              onPress={() => shareLink(linkTo('JobDetail', { jobId: job.id }), job.title)}
            />
          )}
          {menu.length > 0 && (
            <IconButton icon="md:more-vert" label="More" onPress={() => showMenu(job.title, menu)} />
          )}
        </>
      }
    >
      <JobBody job={job} byline={<Byline job={job} />} />
      <PosterRecord record={job.posterRecord} />
      {job.otherRoles.length > 0 && (
        <Section title="Other roles in this project">
          {job.otherRoles.map((role) => (
            <JobCard key={role.id} job={role} hidePoster hideProject />
          ))}
        </Section>
      )}
      {isPoster ? poster.sheets : safety.sheet}
    </FormScreen>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const job = useApiQuery(api.getJob, { params: { id: route.params.jobId } });
  if (job.data && job.error?.code !== 'not_found') return <JobPage job={job.data} />;
  const action = { label: 'Browse jobs', onPress: () => openScreen('Jobs') };
  return (
    <Screen title="Job">
      <QueryView
        query={job}
        missing={<EmptyState icon="briefcase-outline" title="This job is not available" action={action} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  byline: { gap: space.sm, marginTop: -space.sm, marginBottom: -space.sm },
});
