import type { ToolScreens } from '../../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settings: ToolScreens = {
  pages: { Settings: SettingsScreen },
  forms: { ChangePassword: ChangePasswordScreen },
};
