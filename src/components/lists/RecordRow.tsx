import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { SYNC_MARKS } from '@/constants/syncMarks';
import { joinDetails } from '@/lib/calls/formatting';
import type { RecordSyncStatus } from '@/store/sync/selectors';

type Notice = { icon: IconName; color: ColorName; label: string };

type RecordRowProps = {
  title: string;
  /** Shown before the text. Screen readers get its label instead, after the title. */
  leading?: { label: string; content: ReactNode };
  /** Shown between the title and the preview. Screen readers get its label instead. */
  summary?: { label: string; content: ReactNode };
  preview: string | null;
  syncStatus: RecordSyncStatus;
  hasDraft: boolean;
  notice?: Notice;
  onPress: () => void;
};

const DRAFT_NOTICE: Notice = {
  icon: 'phone-portrait-outline',
  color: 'warning',
  label: 'Draft, not backed up yet',
};

/** A list row for a record with text. It holds no state, so a virtualized list can recycle it. */
export function RecordRow({
  title,
  leading,
  summary,
  preview,
  syncStatus,
  hasDraft,
  notice,
  onPress,
}: RecordRowProps): ReactElement {
  const notices = [notice, hasDraft && DRAFT_NOTICE, syncStatus === 'rejected' && SYNC_MARKS.rejected].filter(
    (candidate) => typeof candidate === 'object',
  );
  // A pending record gets only an icon, so that the row keeps its height when the sync ends.
  const pendingMark = syncStatus === 'pending' ? SYNC_MARKS.pending : undefined;

  return (
    <Touchable
      aria-label={joinDetails([
        title,
        leading?.label,
        summary?.label,
        preview,
        ...notices.map(({ label }) => label),
        pendingMark?.label,
      ])}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading?.content}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {summary?.content}
        {Boolean(preview) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {preview}
          </AppText>
        )}
        {notices.map(({ icon, color, label }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} size={14} color={color} />
            <AppText variant="label" color={color} style={styles.text}>
              {label}
            </AppText>
          </Row>
        ))}
      </View>
      {pendingMark && <Icon name={pendingMark.icon} size={16} color={pendingMark.color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
