import type { ToolScreens } from '../../navigation/routes';

export const handover: ToolScreens = {};
