import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';

type ChannelNoticeProps = { children: string };

export function ChannelNotice({ children }: ChannelNoticeProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.notice}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.sm },
});
