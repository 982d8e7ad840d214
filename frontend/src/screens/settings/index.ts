import type { ToolScreens } from '../../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CreditsScreen } from './CreditsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settings: ToolScreens = {
  pages: { Settings: SettingsScreen, Credits: CreditsScreen },
  forms: { ChangePassword: ChangePasswordScreen },
};
