import type { ToolScreens } from '../../navigation/routes';
import { AdminScreen } from './AdminScreen';
import { CitizenFormScreen } from './CitizenFormScreen';
import { DepartmentFormScreen } from './DepartmentFormScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';
import { ToolsScreen } from './ToolsScreen';

export const admin: ToolScreens = {
  pages: {
    Admin: AdminScreen,
    Tools: ToolsScreen,
    Departments: DepartmentsScreen,
    Members: MembersScreen,
    Member: MemberScreen,
  },
  forms: {
    DepartmentForm: DepartmentFormScreen,
    MemberForm: MemberFormScreen,
    CitizenForm: CitizenFormScreen,
  },
};
