import type { ToolScreens } from '../../navigation/routes';

export const invitations: ToolScreens = {};
