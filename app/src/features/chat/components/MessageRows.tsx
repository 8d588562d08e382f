import type { Message } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/shared/components';
import { formatDate, formatTime, toDate, toDay } from '@/shared/services';
import { space } from '@/styles';
import type { OutgoingMessage } from '../services/outbox';
import { Bubble } from './Bubble';

const RUN_GAP_MS = 5 * 60_000;

const dayOf = (message: Message): string => toDay(toDate(message.createdAt));

function isOneRun(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || earlier.senderId !== later?.senderId) return false;
  return (
    dayOf(earlier) === dayOf(later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < RUN_GAP_MS
  );
}

interface StoredRowProps {
  message: Message;
  previous: Message | undefined;
  next: Message | undefined;
  isOwn: boolean;
  isGroup: boolean;
}

export function StoredRow({ message, previous, next, isOwn, isGroup }: StoredRowProps): ReactElement {
  const day = dayOf(message);
  return (
    <>
      {(!previous || dayOf(previous) !== day) && (
        <Text variant="detail" weight="semibold" color="secondary" align="center" style={styles.day}>
          {day === toDay() ? 'Today' : formatDate(day)}
        </Text>
      )}
      <Bubble
        text={message.text}
        media={message.media}
        sender={isOwn ? undefined : message.sender}
        startsRun={!isOneRun(previous, message)}
        showsName={isGroup}
      >
        {!isOneRun(message, next) && (
          <Text variant="detail" color="secondary">
            {formatTime(message.createdAt)}
          </Text>
        )}
      </Bubble>
    </>
  );
}

interface OutgoingRowProps {
  message: OutgoingMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutgoingRow({ message, onRetry, onDiscard }: OutgoingRowProps): ReactElement {
  const { text, media, status, refusal } = message;
  return (
    <Bubble text={text} media={media}>
      {status === 'failed' ? (
        <>
          <Text variant="detail" color="error" align="right" role="alert">
            {refusal ? `Failed to send. ${refusal}` : 'Failed to send'}
          </Text>
          <View style={styles.actions}>
            <Button small variant="text" label="Discard" onPress={onDiscard} />
            <Button small variant="outline" label="Retry" icon="refresh" onPress={onRetry} />
          </View>
        </>
      ) : (
        <Text variant="detail" color="secondary">
          {status === 'sent' ? 'Sent' : 'Sending…'}
        </Text>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.md },
  actions: { flexDirection: 'row', gap: space.xs },
});
