import type { ToolScreens } from '../../navigation/routes';

export const meals: ToolScreens = {};
