import type { Application } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StatusPill, Text } from '@/shared/components';
import { describeAge } from '@/shared/services';
import { standingOf } from '../services/wording';

/** The pills that say where an application stands, for a row that wraps. */
export function StandingMarks({ application }: { application: Application }): ReactElement {
  return (
    <>
      <StatusPill {...standingOf(application)} />
      {application.hasNewMessage && <StatusPill label="New message" tone="brand" icon="chatbubble" />}
      {application.invited && <StatusPill label="Invited" />}
      <Text variant="detail" color="secondary">
        {describeAge('Applied', application.createdAt)}
      </Text>
    </>
  );
}
