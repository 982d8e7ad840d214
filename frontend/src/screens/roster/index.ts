import type { ToolScreens } from '../../navigation/routes';
import { RosterScreen } from './RosterScreen';
import { EditShiftScreen, NewShiftScreen } from './ShiftForm';

export const roster: ToolScreens = {
  pages: { Roster: RosterScreen },
  forms: { NewShift: NewShiftScreen, EditShift: EditShiftScreen },
};
