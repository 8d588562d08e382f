import type { Conversation, Message } from '@creative-network/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineState,
  Screen,
  Skeleton,
  Text,
} from '@/shared/components';
import { openScreen, replaceScreen, type ScreenProps } from '@/shared/routes';
import { space } from '@/styles';
import { OutgoingRow, StoredRow } from '../../components/MessageRows';
import { faceOf } from '../../services/naming';
import { discardMessage, sendMessage, type OutgoingMessage } from '../../services/outbox';
import { MessageBar } from './MessageBar';
import { useChat } from './useChat';

type Row = Message | OutgoingMessage;

const STICK_TO_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const asStored = (row: Row | undefined): Message | undefined => (row && 'sequence' in row ? row : undefined);

function AboutButton({ conversation: { group, profile } }: { conversation: Conversation }): ReactNode {
  if (group)
    return (
      <IconButton
        icon="md:groups"
        label="Open group"
        onPress={() => openScreen('GroupDetail', { groupId: group.id })}
      />
    );
  return (
    profile && (
      <IconButton
        icon="md:person"
        label="Open profile"
        onPress={() => openScreen('Profile', { profileId: profile.id })}
      />
    )
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const {
    profileId,
    conversation: { data: conversation, error },
    history,
    rows,
  } = useChat(conversationId);
  const list = useRef<FlashListRef<Row>>(null);

  if (error?.code === 'not_found') {
    return (
      <Screen title="Chat">
        <EmptyState
          icon="chatbubbles-outline"
          title="Conversation unavailable"
          message="It has ended, or it belongs to another of your profiles."
          action={{ label: 'Open Inbox', onPress: () => replaceScreen('Inbox') }}
        />
      </Screen>
    );
  }

  function placeholder(): ReactElement {
    if (history.error) return <ErrorState error={history.error} onRetry={history.retry} />;
    if (history.isPending) return history.isPaused ? <OfflineState /> : <Skeleton />;
    return (
      <EmptyState icon="chatbubble-outline" title="No messages yet" message="Write the first one below." />
    );
  }

  function renderRow(row: Row, index: number): ReactElement {
    if (!('sequence' in row)) {
      return (
        <OutgoingRow
          message={row}
          onRetry={() => sendMessage(row)}
          onDiscard={() => discardMessage(row.clientId)}
        />
      );
    }
    return (
      <StoredRow
        message={row}
        previous={asStored(rows[index - 1])}
        next={asStored(rows[index + 1])}
        isOwn={row.senderId === profileId}
        isGroup={conversation?.kind === 'group'}
      />
    );
  }

  return (
    <Screen
      title={conversation ? faceOf(conversation).displayName : 'Chat'}
      actions={conversation && <AboutButton conversation={conversation} />}
      footer={
        conversation?.canSend === false ? (
          <Text variant="small" color="secondary" align="center" style={styles.closed}>
            You are no longer connected, so you cannot write here.
          </Text>
        ) : (
          <MessageBar
            key={profileId}
            profileId={profileId}
            conversationId={conversationId}
            onSent={() => list.current?.scrollToEnd()}
          />
        )
      }
    >
      {rows.length === 0 ? (
        placeholder()
      ) : (
        <FlashList
          ref={list}
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => `${'sequence' in row ? row.senderId : row.profileId}/${row.clientId}`}
          renderItem={({ item, index }) => renderRow(item, index)}
          maintainVisibleContentPosition={STICK_TO_NEWEST}
          onStartReached={history.loadMore}
          ListHeaderComponent={
            history.error && <Button variant="text" label="Retry loading messages" onPress={history.retry} />
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  closed: { flex: 1, padding: space.sm },
});
