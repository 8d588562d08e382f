import type { Conversation } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Row, Text } from '@/shared/components';
import { formatAgo, isolate, plural } from '@/shared/services';
import { space } from '@/styles';
import { faceOf } from '../services/naming';

interface ConversationRowProps {
  conversation: Conversation;
  readerId: string;
  /** A message of the reader's waits there for its Retry. */
  hasFailed: boolean;
  onPress: () => void;
}

function previewOf({ lastMessage, kind }: Conversation, readerId: string): string {
  if (!lastMessage) return 'No messages';
  const words = isolate(lastMessage.text ?? 'Photo');
  if (lastMessage.senderId === readerId) return `You: ${words}`;
  return kind === 'group' ? `${isolate(lastMessage.sender.displayName)}: ${words}` : words;
}

export function ConversationRow({
  conversation,
  readerId,
  hasFailed,
  onPress,
}: ConversationRowProps): ReactElement {
  const { unreadCount, lastMessageAt } = conversation;
  const face = faceOf(conversation);
  const preview = hasFailed ? 'Your message was not sent' : previewOf(conversation, readerId);
  const isUnread = unreadCount > 0;
  const color = isUnread ? 'text' : 'secondary';
  return (
    <Row
      title={face.displayName}
      label={[face.displayName, isUnread && plural(unreadCount, 'unread message'), preview]
        .filter(Boolean)
        .join(', ')}
      leading={<Avatar profile={face} />}
      onPress={onPress}
    >
      <View style={styles.preview}>
        <Text
          variant="small"
          color={hasFailed ? 'error' : color}
          weight={isUnread ? 'semibold' : 'regular'}
          numberOfLines={1}
          style={styles.words}
        >
          {preview}
        </Text>
        <View style={styles.facts}>
          {lastMessageAt && (
            <Text variant="detail" color="secondary">
              {formatAgo(lastMessageAt)}
            </Text>
          )}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text the time drops to a line of its own.
  preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexBasis: '50%', minWidth: 0 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
