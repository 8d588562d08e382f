import { api, NOTIFICATION_TYPES, type Notification } from '@creative-network/contract';
import { openScreen } from '@/shared/routes';
import { call, refreshTopics, switchProfile } from '@/shared/services';

function openSubject({ type, targetId }: Notification): void {
  if (type === 'connection_request') return openScreen('Network', { tab: 'requests' });
  if (type === 'application' || type === 'application_withdrawn' || type === 'applicants_waiting') {
    return openScreen('Applicants', { jobId: targetId });
  }
  switch (NOTIFICATION_TYPES[type].target) {
    case 'profile':
      return openScreen('Profile', { profileId: targetId });
    case 'post':
      return openScreen('PostDetail', { postId: targetId });
    case 'job':
      return openScreen('JobDetail', { jobId: targetId });
    case 'application':
      return openScreen('Application', { applicationId: targetId });
    case 'group':
      return openScreen('GroupDetail', { groupId: targetId });
    case 'conversation':
      return openScreen('Chat', { conversationId: targetId });
  }
}

/** Opens what it is about, as the profile that it was sent to. */
export function openNotification(notification: Notification): void {
  switchProfile(notification.recipientId);
  openSubject(notification);
  if (notification.readAt) return;
  // If this fails the row simply stays unread, which says all there is to say.
  call(api.readNotification, { params: { id: notification.id } }).then(
    () => refreshTopics('notifications'),
    () => undefined,
  );
}
