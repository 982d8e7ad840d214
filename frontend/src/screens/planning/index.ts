import type { ToolScreens } from '../../navigation/routes';

export const planning: ToolScreens = {};
