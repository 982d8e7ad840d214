import type { ToolScreens } from '../../navigation/routes';

export const archive: ToolScreens = {};
