import {
  NOTIFICATION_TYPES,
  type NotificationCategory,
  type ServerFrame,
  type Topic,
} from '@creative-network/contract';
import { refreshTopics } from './queryCache';
import { onFrame } from './socket';

/** A burst of frames, such as from a bulk decision, causes one refresh. */
const GATHER_MS = 200;

// Likes and comments refresh no list of posts, which would move under the reader.
const TOPICS_BY_CATEGORY: Record<NotificationCategory, Topic[]> = {
  connections: ['connections'],
  jobs: ['jobs', 'applications'],
  groups: ['groups'],
  likes: [],
  comments: [],
  messages: [],
};

function staleAfter(frame: ServerFrame): Topic[] {
  switch (frame.type) {
    case 'ready':
      return ['chat', 'notifications', 'connections', 'applications', 'groups'];
    case 'changed':
      return frame.topics;
    case 'notification.new':
      return ['notifications', ...TOPICS_BY_CATEGORY[NOTIFICATION_TYPES[frame.notification.type].category]];
    case 'message.new':
    case 'read':
      return ['notifications'];
    default:
      return [];
  }
}

/** Refreshes what the socket says has changed. Returns the function that stops it. */
export function refreshOnFrames(): () => void {
  const stale = new Set<Topic>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    timer = undefined;
    void refreshTopics(...stale);
    stale.clear();
  }

  const stop = onFrame((frame) => {
    for (const topic of staleAfter(frame)) stale.add(topic);
    if (stale.size > 0) timer ??= setTimeout(refresh, GATHER_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
