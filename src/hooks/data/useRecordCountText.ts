import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectIsFirstDownload } from '@/store/sync/selectors';

/** Like formatCount, but marks the count as partial until this device has downloaded the whole logbook. */
export function useRecordCountText(count: number, singularNoun: string, pluralNoun: string): string {
  const isFirstDownload = useAppSelector(selectIsFirstDownload);
  const countText = formatCount(count, singularNoun, pluralNoun);
  if (!isFirstDownload) {
    return countText;
  }
  return count === 0 ? 'Still downloading' : `${countText} so far`;
}
