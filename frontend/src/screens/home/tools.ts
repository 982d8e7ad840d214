import type { Tool } from '@dagsro/contract';
import type { IconName } from '../../components/Icon';
import type { Routes } from '../../navigation/routes';
import type { Tone } from '../../theme/colors';

export const TOOL_ICONS: Record<Tool, { icon: IconName; tone: Tone }> = {
  myDay: { icon: 'calendar-check', tone: 'lilac' },
  meals: { icon: 'silverware-fork-knife', tone: 'amber' },
  activities: { icon: 'run', tone: 'sky' },
  roster: { icon: 'account-clock', tone: 'pink' },
  groups: { icon: 'forum', tone: 'pink' },
  news: { icon: 'newspaper-variant', tone: 'sky' },
  booking: { icon: 'washing-machine', tone: 'lilac' },
  calls: { icon: 'video', tone: 'amber' },
  relativesGroups: { icon: 'account-heart', tone: 'amber' },
  gallery: { icon: 'image-multiple', tone: 'pink' },
  archive: { icon: 'folder', tone: 'sky' },
  profiles: { icon: 'account-group', tone: 'lilac' },
};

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
