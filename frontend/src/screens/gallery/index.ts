import type { ToolScreens } from '../../navigation/routes';

export const gallery: ToolScreens = {};
