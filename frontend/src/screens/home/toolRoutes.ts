import type { Tool } from '@dagsro/contract';
import type { Routes } from '../../navigation/routes';

/** The route of each single-service tool. My day spans services and has a tab. */
export const TOOL_ROUTES = {
  meals: 'MealPlan',
  activities: 'Activities',
  roster: 'Roster',
  groups: 'Groups',
  news: 'News',
  booking: 'Booking',
  calls: 'Calls',
  relativesGroups: 'RelativesGroups',
  gallery: 'Gallery',
  archive: 'Archive',
  profiles: 'Profiles',
} as const satisfies Record<Exclude<Tool, 'myDay'>, keyof Routes>;
