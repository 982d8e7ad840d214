import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { id } from '../fields';
import { NOTIFICATION_SWITCHES } from './notifications';

export const DAY_LAYOUTS = ['wholeDay', 'oneAtATime'] as const;
export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;
export const WEEKDAY_COLOURS = ['danish', 'swedish', 'off'] as const;

export const preferences = z.object({
  dayLayout: z.enum(DAY_LAYOUTS),
  textSize: z.enum(TEXT_SIZES),
  weekdayColours: z.enum(WEEKDAY_COLOURS),
  openOnMyDay: z.boolean(),
  /** Null switches reminders off. */
  reminderLeadMinutes: z.int().min(0).max(120).nullable(),
  muted: z.array(z.enum(NOTIFICATION_SWITCHES)).max(NOTIFICATION_SWITCHES.length),
});
export type Preferences = z.infer<typeof preferences>;

export const DEFAULT_PREFERENCES: Preferences = {
  dayLayout: 'wholeDay',
  textSize: 'normal',
  weekdayColours: 'danish',
  openOnMyDay: false,
  reminderLeadMinutes: 10,
  muted: [],
};

export const preferencesApi = {
  get: {
    method: 'GET',
    path: '/users/:userId/preferences',
    summary: "One's own preferences or, for staff, a citizen's",
    who: 'signedIn',
    topics: ['preferences'],
    input: z.object({ userId: id }),
    reply: preferences,
  },
  update: {
    method: 'PATCH',
    path: '/users/:userId/preferences',
    summary: "Change some of one's own preferences or, for staff, a citizen's",
    who: 'signedIn',
    topics: ['preferences'],
    input: preferences.partial().extend({ userId: id }),
    reply: preferences,
  },
} as const satisfies Endpoints;
