import type { Notification } from '@creative-network/contract';
import { useEffect } from 'react';
import { navigationRef } from '@/shared/routes';
import { activeProfileId, offerToast, useIsOnline } from '@/shared/services';
import { openNotification } from '../services/openNotification';
import { pushService } from '../services/pushService';
import { sentenceOf } from '../services/wording';

function isAlreadyInView({ recipientId, targetId, type }: Notification): boolean {
  const route = navigationRef.getCurrentRoute();
  if (!route || recipientId !== activeProfileId()) return false;
  const isListed = route.name === 'Notifications' || (route.name === 'Inbox' && type === 'message');
  return isListed || Object.values(route.params ?? {}).includes(targetId);
}

function alertOf(notification: Notification): void {
  if (isAlreadyInView(notification)) return;
  offerToast(sentenceOf(notification), { label: 'View', onPress: () => openNotification(notification) });
}

export function LiveAlerts(): null {
  const isOnline = useIsOnline();
  useEffect(() => pushService.onReceive(alertOf), []);
  useEffect(() => {
    // Nobody asked for this call, so a failure is not shown. It is made again at the next start or reconnection.
    if (isOnline) pushService.register().catch(() => undefined);
  }, [isOnline]);
  return null;
}
