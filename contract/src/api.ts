import { accountEndpoints } from './account.ts';
import { applicationEndpoints } from './applications.ts';
import { chatEndpoints } from './chat.ts';
import { connectionEndpoints } from './connections.ts';
import { discoveryEndpoints } from './discovery.ts';
import { groupEndpoints } from './groups.ts';
import { hiringEndpoints } from './hiring.ts';
import { jobEndpoints } from './jobs.ts';
import { mediaEndpoints } from './media.ts';
import { notificationEndpoints } from './notifications.ts';
import { postEndpoints } from './posts.ts';
import { profileSectionEndpoints } from './profile-sections.ts';
import { profileEndpoints } from './profiles.ts';
import { safetyEndpoints } from './safety.ts';
import { searchEndpoints } from './search.ts';

/** Every endpoint, by name. */
export const api = {
  ...accountEndpoints,
  ...mediaEndpoints,
  ...profileEndpoints,
  ...profileSectionEndpoints,
  ...connectionEndpoints,
  ...safetyEndpoints,
  ...postEndpoints,
  ...discoveryEndpoints,
  ...searchEndpoints,
  ...jobEndpoints,
  ...applicationEndpoints,
  ...hiringEndpoints,
  ...groupEndpoints,
  ...chatEndpoints,
  ...notificationEndpoints,
};
