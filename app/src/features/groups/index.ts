import type { Feature } from '@/shared/routes';
import { CreateGroupScreen } from './containers/createGroup/CreateGroupScreen';
import { GroupDetailScreen } from './containers/groupDetail/GroupDetailScreen';
import { GroupsScreen } from './containers/groups/GroupsScreen';

export const groupsFeature: Feature = {
  screens: { Groups: GroupsScreen, GroupDetail: GroupDetailScreen, CreateGroup: CreateGroupScreen },
};
