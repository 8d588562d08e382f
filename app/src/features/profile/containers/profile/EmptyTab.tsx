import type { ReactElement } from 'react';
import { EmptyState } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import type { ProfileTab } from '../../services/tabs';
import { SECTIONS } from '../../services/wording';
import { addTo } from '../edit/destinations';

export function EmptyTab({ tab, isSelf }: { tab: ProfileTab; isSelf: boolean }): ReactElement {
  if (tab === 'posts') {
    const action = { label: 'Write a post', onPress: () => openScreen('Composer') };
    return <EmptyState icon="newspaper-outline" title="No posts yet" action={isSelf ? action : undefined} />;
  }
  if (tab === 'jobs') {
    const action = isSelf
      ? { label: 'Post job', onPress: () => openScreen('JobForm') }
      : { label: 'Browse jobs', onPress: () => openScreen('Jobs') };
    return <EmptyState icon="briefcase-outline" title="No open jobs" action={action} />;
  }
  const { icon, emptyTitle, invitation, noun } = SECTIONS[tab];
  if (!isSelf) return <EmptyState icon={icon} title={emptyTitle} />;
  return (
    <EmptyState
      icon={icon}
      title={emptyTitle}
      message={invitation}
      action={{ label: `Add ${noun}`, onPress: () => addTo(tab) }}
    />
  );
}
