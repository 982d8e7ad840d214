import type { ToolScreens } from '../../navigation/routes';
import { TaskDetailScreen } from './detail/TaskDetailScreen';
import { MissedTasksScreen } from './MissedTasksScreen';

export const overview: ToolScreens = {
  pages: { TaskDetail: TaskDetailScreen, MissedTasks: MissedTasksScreen },
};
