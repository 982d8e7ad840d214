import type { ToolScreens } from '../../navigation/routes';
import { AwayFormScreen } from './AwayFormScreen';
import { AwayScreen } from './AwayScreen';
import { HandoverNoteFormScreen } from './HandoverNoteFormScreen';
import { HandoverScreen } from './HandoverScreen';
import { SupportNoteFormScreen } from './SupportNoteFormScreen';
import { SupportNoteScreen } from './SupportNoteScreen';
import { UnseenChangesScreen } from './UnseenChangesScreen';

export const handover: ToolScreens = {
  pages: {
    Handover: HandoverScreen,
    UnseenChanges: UnseenChangesScreen,
    Away: AwayScreen,
    SupportNote: SupportNoteScreen,
  },
  forms: {
    HandoverNoteForm: HandoverNoteFormScreen,
    AwayForm: AwayFormScreen,
    SupportNoteForm: SupportNoteFormScreen,
  },
};
