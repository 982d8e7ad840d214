import type { ToolScreens } from '../../navigation/routes';

export const news: ToolScreens = {};
