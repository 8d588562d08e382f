import type { IdentityTables } from './identity/tables.ts';
import type { AccountTables } from './modules/accounts/tables.ts';
import type { ApplicationTables } from './modules/applications/tables.ts';
import type { ChatTables } from './modules/chat/tables.ts';
import type { ConnectionTables } from './modules/connections/tables.ts';
import type { DiscoveryTables } from './modules/discovery/tables.ts';
import type { GroupTables } from './modules/groups/tables.ts';
import type { JobTables } from './modules/jobs/tables.ts';
import type { MediaTables } from './modules/media/tables.ts';
import type { NotificationTables } from './modules/notifications/tables.ts';
import type { PostTables } from './modules/posts/tables.ts';
import type { ProfileTables } from './modules/profiles/tables.ts';
import type { SafetyTables } from './modules/safety/tables.ts';

export interface Tables
  extends
    AccountTables,
    ApplicationTables,
    ChatTables,
    ConnectionTables,
    DiscoveryTables,
    GroupTables,
    IdentityTables,
    JobTables,
    MediaTables,
    NotificationTables,
    PostTables,
    ProfileTables,
    SafetyTables {}
