import { CheckInHistoryScreen } from './checkIns/CheckInHistoryScreen';
import { PatternsScreen } from './patterns/PatternsScreen';

export const WELLNESS_SCREENS = { CheckInHistory: CheckInHistoryScreen, Patterns: PatternsScreen };
