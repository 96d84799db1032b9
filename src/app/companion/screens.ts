import { CompanionHistoryScreen } from './CompanionHistoryScreen';
import { CompanionScreen } from './CompanionScreen';

export const COMPANION_SCREENS = { Companion: CompanionScreen, CompanionHistory: CompanionHistoryScreen };
