import type { ToolScreens } from '../../navigation/routes';
import { ChatScreen } from './ChatScreen';
import { EditGroupScreen, NewGroupScreen } from './GroupFormScreens';
import { GroupsScreen, RelativesGroupsScreen } from './GroupListScreens';
import { GroupMembersScreen } from './GroupMembersScreen';

export const groups: ToolScreens = {
  pages: {
    Groups: GroupsScreen,
    RelativesGroups: RelativesGroupsScreen,
    Chat: ChatScreen,
    GroupMembers: GroupMembersScreen,
  },
  forms: { NewGroup: NewGroupScreen, EditGroup: EditGroupScreen },
};
