import { api, type Group } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { updateCached, useActiveProfile, useApiMutation } from '@/shared/services';
import { space } from '@/styles';

/** What the reader can do about the group, by their standing in it. */
export function GroupActions({ group, onInvite }: { group: Group; onInvite: () => void }): ReactNode {
  const params = { id: group.id };
  const actingId = useActiveProfile().id;
  const join = useApiMutation(api.joinGroup, {
    refresh: ['posts', 'chat'],
    onSuccess: (joined) =>
      updateCached(api.getGroup, (seen) => (seen.id === joined.id ? joined : seen), actingId),
  });
  const decline = useApiMutation(api.leaveGroup);
  const { membership, conversationId } = group;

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
      </View>
    );
  }
  if (membership?.status === 'invited') {
    return (
      <View style={styles.row}>
        {joinButton('Accept invitation')}
        <Button
          small
          grow
          variant="outline"
          label="Decline"
          loading={decline.isPending}
          onPress={() => decline.mutate({ params })}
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
