import { api, type Group } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, confirm, IconButton, showMenu, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useApiMutation } from '@/shared/services';
import { space } from '@/styles';

/** What the reader can do about the group, by their standing in it. */
export function GroupActions({ group, onInvite }: { group: Group; onInvite: () => void }): ReactNode {
  const params = { id: group.id };
  const join = useApiMutation(api.joinGroup, { refresh: ['posts', 'chat'] });
  const leave = useApiMutation(api.leaveGroup, { refresh: ['posts', 'chat'] });
  const { membership, conversationId } = group;

  async function askToLeave(): Promise<void> {
    const consequences = [
      group.privacy === 'private'
        ? 'You will need a new invitation to come back.'
        : 'You can join again at any time.',
      membership?.role === 'admin' && 'The longest-standing member will take over as admin.',
    ];
    const question = {
      title: 'Leave this group?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Leave',
    };
    if (await confirm({ ...question, destructive: true })) leave.mutate({ params });
  }

  const joinButton = (label: string): ReactElement => (
    <Button small grow label={label} loading={join.isPending} onPress={() => join.mutate({ params })} />
  );

  if (conversationId) {
    return (
      <View style={styles.row}>
        <Button
          small
          grow
          label="Post"
          icon="add"
          onPress={() => openScreen('Composer', { groupId: group.id })}
        />
        <Button
          small
          grow
          variant="outline"
          label="Chat"
          onPress={() => openScreen('Chat', { conversationId })}
        />
        <Button small grow variant="outline" label="Invite" onPress={onInvite} />
        <IconButton
          icon="md:more-vert"
          label="Group options"
          onPress={() =>
            showMenu(group.name, [
              { label: 'Leave group', icon: 'exit-outline', destructive: true, onPress: askToLeave },
            ])
          }
        />
      </View>
    );
  }
  if (membership?.status === 'invited') {
    return (
      <View style={styles.row}>
        {joinButton('Accept invitation')}
        <Button
          small
          variant="outline"
          label="Decline"
          loading={leave.isPending}
          onPress={() => leave.mutate({ params })}
        />
      </View>
    );
  }
  if (membership?.status === 'removed') {
    return (
      <Text variant="small" color="warning">
        You were removed from this group. Only an admin can invite you back.
      </Text>
    );
  }
  return group.privacy === 'public' && <View style={styles.row}>{joinButton('Join')}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
