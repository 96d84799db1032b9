import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { SkillFormScreen } from './form/SkillFormScreen';
import { SkillHistoryScreen } from './history/SkillHistoryScreen';
import { SkillsReportScreen } from './report/SkillsReportScreen';
import { SkillCategoryScreen } from './SkillCategoryScreen';

export const SKILLS_SCREENS = {
  SkillCategory: SkillCategoryScreen,
  SkillForm: { screen: SkillFormScreen, options: TASK_OPTIONS },
  SkillHistory: SkillHistoryScreen,
  SkillsReport: { screen: SkillsReportScreen, options: TASK_OPTIONS },
};
