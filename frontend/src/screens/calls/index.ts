import type { ToolScreens } from '../../navigation/routes';

export const calls: ToolScreens = {};
