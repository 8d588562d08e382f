import { api, LIMITS, newTimelineMessage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { SendField } from '@/shared/components';
import { useApiMutation, useMessageDraft } from '@/shared/services';

export function TimelineComposer({ applicationId }: { applicationId: string }): ReactElement {
  const draft = useMessageDraft(`application-message/${applicationId}`, newTimelineMessage);
  const message = useApiMutation(api.writeOnTimeline, draft.afterSending);
  return (
    <SendField
      label="Write a message"
      max={LIMITS.message}
      draft={draft}
      isSending={message.isPending}
      onSend={() => message.mutate({ params: { id: applicationId }, body: draft.body })}
    />
  );
}
