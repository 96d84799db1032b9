import { type Instant, toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';

import { useToday } from './useNow';
import { useTimeFormat } from './useTimeFormat';

/** `Today, 19:58` or `Fri, Jan 22, 7:58 PM` */
export function useDayAndTime(instant: Instant): string {
  const today = useToday();
  const { formatTime } = useTimeFormat();
  return `${formatRelativeDay(toDayKey(instant), today)}, ${formatTime(instant)}`;
}
