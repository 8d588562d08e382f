import type { Application } from '@creative-network/contract';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActionBar, Avatar, Button, Row, ScrollBody, Tabs, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, joinFacts } from '@/shared/services';
import { space } from '@/styles';
import { ApplicationContents } from '../../components/ApplicationContents';
import { JobBriefCard } from '../../components/JobBriefCard';
import { StandingMarks } from '../../components/StandingMarks';
import { PrivateNote } from './PrivateNote';
import { TimelineComposer } from './TimelineComposer';
import { TimelineTab } from './TimelineTab';

const TABS_INDEX = [1];

interface ApplicationBodyProps {
  application: Application;
  /** The bar under the application itself. Under the timeline, the message box takes its place. */
  actions: ReactNode;
  onWithdraw: () => void;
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
    <View style={styles.applicant}>
      <Row
        chevron
        title={applicant.displayName}
        subtitle={joinFacts(applicant.headline ?? `@${applicant.handle}`, applicant.location)}
        leading={<Avatar profile={applicant} />}
        onPress={() => openScreen('Profile', { profileId: applicant.id })}
      />
      <View style={styles.marks}>
        {marks}
        <Text variant="detail" color="secondary" numberOfLines={2} style={styles.shrink}>
          {job && `for ${isolate(job.title)}`}
        </Text>
      </View>
    </View>
  );
}

/** Who it is from scrolls away with the rest, which leaves room for large text and for the keyboard. */
export function ApplicationBody({ application, actions, onWithdraw }: ApplicationBodyProps): ReactElement {
  const { id, side, status, hasNewMessage, canMessage } = application;
  const [tab, setTab] = useState<'contents' | 'timeline'>(
    side === 'applicant' || hasNewMessage ? 'timeline' : 'contents',
  );
  // Having the screen open counts as reading, so a message that arrives under the other tab is marked here.
  const [hasMissedMessage, setHasMissedMessage] = useState(false);
  const isMissed = tab === 'contents' && (hasNewMessage || hasMissedMessage);
  if (isMissed !== hasMissedMessage) setHasMissedMessage(isMissed);
  const scroller = useRef<ScrollView>(null);
  const footer = tab === 'timeline' && canMessage ? <TimelineComposer applicationId={id} /> : actions;
  const canWithdraw = side === 'applicant' && status !== 'withdrawn' && status !== 'rejected';

  function showTab(next: typeof tab): void {
    setTab(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <ScrollBody ref={scroller} stickyHeaderIndices={TABS_INDEX} style={styles.page}>
        <View style={styles.party}>
          <OtherParty application={application} />
        </View>
        <View>
          <Tabs
            value={tab}
            onChange={showTab}
            tabs={[
              { value: 'contents', label: side === 'poster' ? 'Application' : 'What you sent' },
              { value: 'timeline', label: 'Timeline', badge: isMissed ? 1 : 0 },
            ]}
          />
        </View>
        <View style={styles.content}>
          {tab === 'timeline' ? (
            <TimelineTab
              application={application}
              onMessage={() => scroller.current?.scrollToEnd({ animated: false })}
            />
          ) : (
            <>
              <ApplicationContents application={application} />
              {side === 'poster' && <PrivateNote application={application} />}
            </>
          )}
          {canWithdraw && (
            <Button small variant="outline" label="Withdraw" onPress={onWithdraw} style={styles.withdraw} />
          )}
        </View>
      </ScrollBody>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  party: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  applicant: { gap: space.sm },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  shrink: { flexShrink: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.md },
  withdraw: { alignSelf: 'flex-start' },
});
