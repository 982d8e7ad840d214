import type { ToolScreens } from '../../navigation/routes';

export const notifications: ToolScreens = {};
