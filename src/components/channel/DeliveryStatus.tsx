import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/controls/TextLink';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { ChatItem } from '@/lib/chat/chatItems';
import { retryMessage } from '@/store/chat/sending';
import { selectIsSocketConnected } from '@/store/socket/slice';

type DeliveryStatusProps = { item: ChatItem };

export function DeliveryStatus({ item }: DeliveryStatusProps): ReactElement | null {
  switch (item.status) {
    case 'sent':
      return null;
    case 'sending':
      return (
        <AppText variant="micro" color="textSecondary" align="right">
          Sending…
        </AppText>
      );
    case 'failed':
      return <DeliveryFailure item={item} />;
  }
}

function DeliveryFailure({ item }: DeliveryStatusProps): ReactElement {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsSocketConnected);
  useAnnouncement('Message not sent');

  return (
    <View style={styles.failure}>
      <Row gap="md" isWrapping>
        <Row gap="xs">
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="label" color="danger">
            Not sent
          </AppText>
        </Row>
        {isConnected && <TextLink label="Retry" onPress={() => dispatch(retryMessage(item.id))} />}
      </Row>
      {item.failureReason !== undefined && (
        <AppText variant="caption" color="textSecondary" align="right">
          {item.failureReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', gap: SPACING.xxs, padding: SPACING.xs },
});
