import type { ToolScreens } from '../../navigation/routes';
import { CitizenDayScreen } from './CitizenDayScreen';
import { DayItemScreen } from './DayItemScreen';
import { DayPreferencesScreen } from './DayPreferencesScreen';
import { DayWeekScreen } from './DayWeekScreen';
import { MyDayScreen } from './MyDayScreen';

export const myDay: ToolScreens = {
  pages: {
    MyDay: MyDayScreen,
    CitizenDay: CitizenDayScreen,
    DayWeek: DayWeekScreen,
    DayItem: DayItemScreen,
    DayPreferences: DayPreferencesScreen,
  },
};
