import type { ToolScreens } from '../../navigation/routes';

export const admin: ToolScreens = {};
