export type MyDayRoutes = {
  MyDay: { date?: string } | undefined;
  CitizenDay: { userId: string; date?: string };
  DayWeek: { userId: string; date?: string };
  DayItem: { userId: string; date: string; id: string };
  DayPreferences: { userId: string };
};
