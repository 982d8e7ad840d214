import type { ToolScreens } from '../../navigation/routes';
import { AppointmentFormScreen } from './AppointmentFormScreen';
import { CopyDayScreen } from './CopyDayScreen';
import { TaskFormScreen } from './TaskFormScreen';

export const planning: ToolScreens = {
  forms: { AppointmentForm: AppointmentFormScreen, TaskForm: TaskFormScreen, CopyDay: CopyDayScreen },
};
