import type { Notification, ProfileCard } from '@creative-network/contract';
import { useEffect } from 'react';
import { isOnScreen, navigationRef } from '@/shared/routes';
import {
  activeProfileId,
  isolate,
  offerToast,
  showToast,
  useCanWorkAhead,
  useProfiles,
} from '@/shared/services';
import { openNotification } from '../services/openNotification';
import { pushService } from '../services/pushService';
import { sentenceOf } from '../services/wording';

function isAlreadyInView({ recipientId, targetId, type }: Notification): boolean {
  const route = navigationRef.getCurrentRoute();
  if (!route || recipientId !== activeProfileId()) return false;
  const isListed = route.name === 'Notifications' || (route.name === 'Inbox' && type === 'message');
  return isListed || isOnScreen(targetId);
}

function alertOf(notification: Notification, profiles: ProfileCard[]): void {
  if (isAlreadyInView(notification)) return;
  const other = profiles.find(({ id }) => id === notification.recipientId && id !== activeProfileId());
  const name = other && isolate(other.displayName);
  offerToast(`${name ? `For ${name}: ` : ''}${sentenceOf(notification)}`, {
    label: 'View',
    onPress: () => {
      openNotification(notification);
      if (name) showToast(`Switched to ${name}`);
    },
  });
}

export function LiveAlerts(): null {
  const canWorkAhead = useCanWorkAhead();
  const profiles = useProfiles();
  useEffect(() => pushService.onReceive((notification) => alertOf(notification, profiles)), [profiles]);
  useEffect(() => {
    // Nobody asked for this call, so a failure is not shown. It is made again at the next start or reconnection.
    if (canWorkAhead) pushService.register().catch(() => undefined);
  }, [canWorkAhead]);
  return null;
}
