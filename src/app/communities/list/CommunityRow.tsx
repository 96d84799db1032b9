import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Row';
import { UnreadBadge } from '@/components/UnreadBadge';
import { SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useToday } from '@/hooks/dates/useNow';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatActivityTime, formatMessagePreview, summarizeCommunity } from '@/lib/communities/formatting';
import { selectOutgoingMessages } from '@/store/chat/outboxSlice';

type CommunityRowProps = { community: Community };

export function CommunityRow({ community }: CommunityRowProps): ReactElement {
  const { id, name, last_message: lastMessage, unread_count: unreadCount } = community;
  const navigation = useNavigation();
  const today = useToday();
  const { is24Hour } = useTimeFormat();

  return (
    <Touchable onPress={() => navigation.navigate('Community', { communityId: id })} style={styles.row}>
      <Avatar id={id} name={name} size={48} shape="square" />
      <View style={styles.fill}>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {name}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
              {formatActivityTime(lastMessage.created_at, today, is24Hour)}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {summarizeCommunity(community)}
          {community.is_muted && ' · Muted'}
        </AppText>
        <Row style={styles.activity}>
          <ActivityPreview community={community} />
          <UnreadBadge count={unreadCount} color={community.is_muted ? 'textSecondary' : 'crew'} />
        </Row>
      </View>
    </Touchable>
  );
}

function ActivityPreview({ community }: CommunityRowProps): ReactElement {
  const hasFailedMessage = useAppSelector((state) =>
    selectOutgoingMessages(state, community.id).some(({ status }) => status === 'failed'),
  );
  const preview = community.last_message ? formatMessagePreview(community.last_message) : 'No messages yet';
  const previewColor = community.unread_count > 0 ? 'text' : 'textSecondary';

  return (
    <AppText
      variant="callout"
      color={hasFailedMessage ? 'danger' : previewColor}
      numberOfLines={1}
      style={styles.fill}
    >
      {hasFailedMessage ? "Your message wasn't sent" : preview}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  activity: { minHeight: 28 },
});
