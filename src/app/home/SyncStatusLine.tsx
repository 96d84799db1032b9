import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectSyncSummary } from '@/store/sync/selectors';

export function SyncStatusLine(): ReactElement | null {
  const { status, pendingCount } = useAppSelector(selectSyncSummary);
  const isPending = pendingCount > 0;
  if (!isPending && status !== 'synced') {
    return null;
  }
  const entries = formatCount(pendingCount, 'entry', 'entries');
  const pendingText = status === 'syncing' ? `Backing up ${entries}` : `${entries} waiting to back up`;

  return (
    <Row style={styles.line}>
      <Icon
        name={isPending ? 'cloud-upload-outline' : 'cloud-done-outline'}
        size={16}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {isPending ? pendingText : 'Saved entries are backed up'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  text: { flexShrink: 1 },
});
