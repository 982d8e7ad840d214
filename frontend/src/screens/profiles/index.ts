import type { ToolScreens } from '../../navigation/routes';

export const profiles: ToolScreens = {};
