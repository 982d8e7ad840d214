export const ROLES = ['citizen', 'staff', 'relative'] as const;
export type Role = (typeof ROLES)[number];

/** `members` is a service's citizens and staff. `relatives` adds all of its relatives. */
export const SERVICE_VISIBILITIES = ['members', 'relatives'] as const;
export type ServiceVisibility = (typeof SERVICE_VISIBILITIES)[number];

/** In the order in which Home shows them. */
export const TOOLS = [
  'myDay',
  'meals',
  'activities',
  'roster',
  'groups',
  'news',
  'booking',
  'calls',
  'relativesGroups',
  'gallery',
  'archive',
  'profiles',
] as const;
export type Tool = (typeof TOOLS)[number];

const RELATIVE_TOOLS: readonly Tool[] = ['news', 'gallery', 'archive', 'relativesGroups', 'profiles'];

export function toolsFor(membership: { role: Role; enabledTools: readonly Tool[] }): Tool[] {
  return TOOLS.filter(
    (tool) =>
      membership.enabledTools.includes(tool) &&
      (membership.role !== 'relative' || RELATIVE_TOOLS.includes(tool)),
  );
}

export const LANGUAGES = ['da', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
