export type MealsRoutes = {
  MealPlan: { serviceId: string; date?: string };
  MealParticipants: { id: string; serviceId: string; title: string };
  NewMeal: { serviceId: string; date: string };
  EditMeal: { id: string; serviceId: string };
};
