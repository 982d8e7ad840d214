import type { ToolScreens } from '../../navigation/routes';
import { EditMealScreen, NewMealScreen } from './MealForm';
import { MealParticipantsScreen } from './MealParticipantsScreen';
import { MealPlanScreen } from './MealPlanScreen';

export const meals: ToolScreens = {
  pages: { MealPlan: MealPlanScreen, MealParticipants: MealParticipantsScreen },
  forms: { NewMeal: NewMealScreen, EditMeal: EditMealScreen },
};
