import { api, type Group } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { confirm, IconButton, showMenu } from '@/shared/components';
import { linkTo } from '@/shared/routes';
import { shareLink, useApiMutation } from '@/shared/services';

function consequenceOfLeaving({ privacy, memberCount, membership }: Group): string {
  const isLast = memberCount === 1;
  const wayBack = {
    public: 'You can join again at any time.',
    private: isLast
      ? 'You are its last member, so nobody can invite you back or read its posts again.'
      : 'You will need a new invitation to come back.',
  }[privacy];
  const handsOver = membership?.role === 'admin' && !isLast;
  return handsOver ? `${wayBack} The longest-standing member will take over as admin.` : wayBack;
}

/** A member's menu, for the screen's header. */
export function GroupOptions({ group }: { group: Group }): ReactElement {
  const leave = useApiMutation(api.leaveGroup, {
    refresh: ['posts', 'chat'],
    successMessage: 'You left the group',
  });

  async function askToLeave(): Promise<void> {
    const isSure = await confirm({
      title: 'Leave this group?',
      message: consequenceOfLeaving(group),
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isSure) leave.mutate({ params: { id: group.id } });
  }

  return (
    <IconButton
      icon="md:more-vert"
      label="Group options"
      onPress={() =>
        showMenu(group.name, [
          {
            label: 'Share link',
            icon: 'share-outline',
            onPress: () => shareLink(linkTo('GroupDetail', { groupId: group.id }), group.name),
          },
          { label: 'Leave group', icon: 'exit-outline', destructive: true, onPress: askToLeave },
        ])
      }
    />
  );
}
