import type { Application } from '@creative-network/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar, Avatar, Row, ScrollBody, Tabs, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, joinFacts } from '@/shared/services';
import { space } from '@/styles';
import { ApplicationContents } from '../../components/ApplicationContents';
import { JobBriefCard } from '../../components/JobBriefCard';
import { StandingMarks } from '../../components/StandingMarks';
import { useIsKeyboardOpen } from '../../components/useIsKeyboardOpen';
import { PrivateNote } from './PrivateNote';
import { TimelineComposer } from './TimelineComposer';
import { TimelineTab } from './TimelineTab';

interface ApplicationBodyProps {
  application: Application;
  /** The bar under the application itself. Under the timeline, the message box takes its place. */
  actions: ReactNode;
}

function OtherParty({ application }: { application: Application }): ReactElement {
  const { side, job, applicant } = application;
  const marks = <StandingMarks application={application} />;
  if (side === 'applicant') {
    return (
      <JobBriefCard job={job} onPress={job ? () => openScreen('JobDetail', { jobId: job.id }) : undefined}>
        {marks}
      </JobBriefCard>
    );
  }
  return (
    <Row
      chevron
      title={applicant.displayName}
      subtitle={joinFacts(applicant.headline ?? `@${applicant.handle}`, applicant.location)}
      leading={<Avatar profile={applicant} />}
      onPress={() => openScreen('Profile', { profileId: applicant.id })}
    >
      <View style={styles.marks}>
        {marks}
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {job && `for ${isolate(job.title)}`}
        </Text>
      </View>
    </Row>
  );
}

export function ApplicationBody({ application, actions }: ApplicationBodyProps): ReactElement {
  const { id, side, hasNewMessage, canMessage } = application;
  const [tab, setTab] = useState<'contents' | 'timeline'>(
    side === 'applicant' || hasNewMessage ? 'timeline' : 'contents',
  );
  // Having the screen open counts as reading, so a message that arrives under the other tab is marked here.
  const [hasMissedMessage, setHasMissedMessage] = useState(false);
  const isMissed = tab === 'contents' && (hasNewMessage || hasMissedMessage);
  if (isMissed !== hasMissedMessage) setHasMissedMessage(isMissed);
  const isKeyboardOpen = useIsKeyboardOpen();
  const footer = tab === 'timeline' && canMessage ? <TimelineComposer applicationId={id} /> : actions;

  return (
    <>
      {!isKeyboardOpen && (
        <View style={styles.party}>
          <OtherParty application={application} />
        </View>
      )}
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'contents', label: side === 'poster' ? 'Application' : 'What you sent' },
          { value: 'timeline', label: 'Timeline', badge: isMissed ? 1 : 0 },
        ]}
      />
      <View style={styles.fill}>
        {tab === 'timeline' ? (
          <TimelineTab application={application} />
        ) : (
          <ScrollBody>
            <ApplicationContents application={application} />
            {side === 'poster' && <PrivateNote application={application} />}
          </ScrollBody>
        )}
      </View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  party: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xs,
  },
  fill: { flex: 1, paddingTop: space.xs },
});
