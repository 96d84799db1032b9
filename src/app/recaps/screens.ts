import { RecapHistoryScreen } from './RecapHistoryScreen';
import { RecapScreen } from './RecapScreen';

export const RECAP_SCREENS = { Recap: RecapScreen, RecapHistory: RecapHistoryScreen };
