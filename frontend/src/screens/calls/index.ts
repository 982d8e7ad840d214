import type { ToolScreens } from '../../navigation/routes';
import { CallsScreen } from './CallsScreen';

export const calls: ToolScreens = { pages: { Calls: CallsScreen } };
