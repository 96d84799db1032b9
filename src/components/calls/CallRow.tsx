import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { ListRow } from '@/components/lists/ListRow';
import { CALL_TYPES } from '@/constants/callTypes';
import { SYNC_MARKS } from '@/constants/syncMarks';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useFontScale } from '@/hooks/useFontScale';
import { joinDetails, summarizeCall } from '@/lib/calls/formatting';
import { selectRecordSyncStatus } from '@/store/sync/selectors';
import { selectHasTextDraft } from '@/store/textDrafts/slice';

import { AcuityBadge } from './AcuityBadge';

type CallRowProps = {
  call: Call;
  /** Shown above the time, for a list that has no day headers. */
  dayLabel?: string;
  onPress: () => void;
  onLongPress?: () => void;
};

/** Holds no state, so a virtualized list can recycle it. */
export function CallRow({ call, dayLabel, ...pressHandlers }: CallRowProps): ReactElement {
  const fontScale = useFontScale();
  const { formatTime } = useTimeFormat();
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'calls', call.id));
  const hasReflectionDraft = useAppSelector((state) => selectHasTextDraft(state, `reflection:${call.id}`));
  const syncMark = SYNC_MARKS[syncStatus];
  const title = CALL_TYPES[call.dispatch_type].label;
  const subtitle = hasReflectionDraft ? 'Reflection not backed up yet' : summarizeCall(call);
  const time = formatTime(call.occurred_at);

  return (
    <ListRow
      {...pressHandlers}
      title={title}
      subtitle={subtitle}
      numberOfLines={Math.ceil(fontScale)}
      aria-label={joinDetails([title, subtitle, dayLabel, time, syncMark?.label])}
      leading={<AcuityBadge acuity={call.acuity} />}
      trailing={
        <Row gap="xs" style={styles.trailing}>
          {syncMark && <Icon name={syncMark.icon} size={16} color={syncMark.color} />}
          <View style={styles.time}>
            {dayLabel !== undefined && (
              <AppText
                variant="caption"
                color="textSecondary"
                align="right"
                maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
              >
                {dayLabel}
              </AppText>
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              align="right"
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            >
              {time}
            </AppText>
          </View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '35%' },
  time: { flexShrink: 1 },
});
