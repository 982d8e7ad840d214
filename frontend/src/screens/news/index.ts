import type { ToolScreens } from '../../navigation/routes';
import { EditNewsPostScreen, NewNewsPostScreen } from './NewsFormScreens';
import { NewsPostScreen } from './NewsPostScreen';
import { NewsScreen } from './NewsScreen';

export const news: ToolScreens = {
  pages: { News: NewsScreen, NewsPost: NewsPostScreen },
  forms: { NewNewsPost: NewNewsPostScreen, EditNewsPost: EditNewsPostScreen },
};
