import type { ToolScreens } from '../../navigation/routes';

export const roster: ToolScreens = {};
