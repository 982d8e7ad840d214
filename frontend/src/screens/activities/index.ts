import type { ToolScreens } from '../../navigation/routes';

export const activities: ToolScreens = {};
