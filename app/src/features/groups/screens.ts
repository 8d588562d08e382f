export { GroupsScreen as Groups } from './containers/groups/GroupsScreen';
export { GroupDetailScreen as GroupDetail } from './containers/groupDetail/GroupDetailScreen';
export { CreateGroupScreen as CreateGroup } from './containers/createGroup/CreateGroupScreen';
