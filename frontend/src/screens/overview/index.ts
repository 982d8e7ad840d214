import type { ToolScreens } from '../../navigation/routes';

export const overview: ToolScreens = {};
