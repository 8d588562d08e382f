import { api, isUndecided, type Application } from '@creative-network/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button, ErrorState, OfflineState, Skeleton, Text } from '@/shared/components';
import { usePagedQuery } from '@/shared/services';
import { Timeline } from '../../components/Timeline';

function outlook({ side, status, job, lapsedAt, canMessage }: Application): string | null {
  if (side === 'poster')
    return canMessage
      ? 'The applicant sees all of this, and can reply once you have written or hired them.'
      : null;
  if (!job || !isUndecided(status)) return null;
  if (lapsedAt) return 'The job closed, and the poster did not answer.';
  return `You will be notified of each step.${canMessage ? '' : ' If the poster writes to you, you can reply here.'}`;
}

interface TimelineTabProps {
  application: Application;
  /** Called when a timeline with messages has a new end, to bring it into view. */
  onMessage: () => void;
}

export function TimelineTab({ application, onMessage }: TimelineTabProps): ReactElement {
  const events = usePagedQuery(api.listTimeline, { params: { id: application.id } });
  const newestId = events.items[0]?.id;
  const showEnd = useEffectEvent(() => events.items.some(({ kind }) => kind === 'message') && onMessage());
  useEffect(() => {
    const frame = requestAnimationFrame(() => showEnd());
    return () => cancelAnimationFrame(frame);
  }, [newestId]);

  if (events.error && !newestId) return <ErrorState error={events.error} onRetry={events.retry} />;
  if (events.isPending) return events.isPaused ? <OfflineState /> : <Skeleton />;
  const note = outlook(application);

  return (
    <>
      {events.hasMore && (
        <Button
          variant="text"
          label="Show earlier"
          loading={events.isLoadingMore}
          onPress={events.error ? events.retry : events.loadMore}
        />
      )}
      <Timeline application={application} events={[...events.items].reverse()} />
      {note && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
    </>
  );
}
