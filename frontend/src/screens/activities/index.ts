import type { ToolScreens } from '../../navigation/routes';
import { ActivitiesScreen } from './ActivitiesScreen';
import { EditActivityScreen, NewActivityScreen } from './ActivityForm';
import { ActivityParticipantsScreen } from './ActivityParticipantsScreen';
import { ActivityScreen } from './ActivityScreen';

export const activities: ToolScreens = {
  pages: {
    Activities: ActivitiesScreen,
    Activity: ActivityScreen,
    ActivityParticipants: ActivityParticipantsScreen,
  },
  forms: { NewActivity: NewActivityScreen, EditActivity: EditActivityScreen },
};
