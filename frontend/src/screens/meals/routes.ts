export type MealsRoutes = {
  MealPlan: { serviceId: string; date?: string };
};
