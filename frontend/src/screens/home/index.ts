import type { ToolScreens } from '../../navigation/routes';
import { HomeScreen } from './HomeScreen';
import { ServicePickerScreen } from './ServicePickerScreen';

export const home: ToolScreens = {
  pages: { Home: HomeScreen },
  forms: { ServicePicker: ServicePickerScreen },
};
