import type { Tool } from '@dagsro/contract';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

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
