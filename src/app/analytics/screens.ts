import { YearViewScreen } from './year/YearViewScreen';

export const ANALYTICS_SCREENS = { YearView: YearViewScreen };
