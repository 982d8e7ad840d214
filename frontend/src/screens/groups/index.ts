import type { ToolScreens } from '../../navigation/routes';

export const groups: ToolScreens = {};
