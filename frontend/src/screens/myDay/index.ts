import type { ToolScreens } from '../../navigation/routes';
import { CitizenDayScreen } from './CitizenDayScreen';
import { MyDayScreen } from './MyDayScreen';

export const myDay: ToolScreens = { pages: { MyDay: MyDayScreen, CitizenDay: CitizenDayScreen } };
