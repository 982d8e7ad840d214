import type { ToolScreens } from '../../navigation/routes';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProfilesScreen } from './ProfilesScreen';

export const profiles: ToolScreens = {
  pages: { Profiles: ProfilesScreen, Profile: ProfileScreen },
  forms: { ProfileForm: ProfileFormScreen },
};
