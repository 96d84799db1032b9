import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { JournalEditorScreen } from './JournalEditorScreen';
import { JournalScreen } from './JournalScreen';

export const JOURNAL_SCREENS = {
  Journal: JournalScreen,
  JournalEditor: { screen: JournalEditorScreen, options: TASK_OPTIONS },
};
