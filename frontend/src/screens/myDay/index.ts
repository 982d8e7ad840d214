import type { ToolScreens } from '../../navigation/routes';

export const myDay: ToolScreens = {};
