import type { ToolScreens } from '../../navigation/routes';

export const booking: ToolScreens = {};
