import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { TextLink } from '@/components/controls/TextLink';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useToday } from '@/hooks/dates/useNow';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import type { ChatItem } from '@/lib/chat/chatItems';
import { getAvatarColor } from '@/lib/communities/avatars';
import { getDisplayName, getMessageText } from '@/lib/communities/formatting';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';

import { DeliveryStatus } from './DeliveryStatus';
import { UnreadDivider } from './UnreadDivider';

type MessageRowProps = {
  item: ChatItem;
  peerName?: string;
  isFirstUnread: boolean;
  onSelect: (id: string) => void;
};

const AVATAR_SIZE = 32;

export const MessageRow = memo(function MessageRow({
  item,
  peerName,
  isFirstUnread,
  onSelect,
}: MessageRowProps): ReactElement {
  const { formatTime } = useTimeFormat();
  const authorId = item.author?.id ?? '';
  const authorName = item.is_own ? 'You' : (peerName ?? getDisplayName(item.author));
  const isAuthorShown = !item.is_own && peerName === undefined;
  const text = getMessageText(item);
  const selectMessage = (): void => onSelect(item.id);

  return (
    <>
      {item.startsDay !== null && <DayHeading day={item.startsDay} />}
      {isFirstUnread && <UnreadDivider />}
      <Row style={[styles.row, item.startsGroup && styles.groupStart]}>
        {isAuthorShown && (
          <View style={styles.avatar}>
            {item.endsGroup && <Avatar id={authorId} name={authorName} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={styles.content}>
          {item.startsGroup && (
            <Row style={[styles.byline, item.is_own && styles.ownByline]}>
              {isAuthorShown && (
                <AppText
                  variant="label"
                  color={getAvatarColor(authorId)}
                  numberOfLines={1}
                  style={styles.name}
                >
                  {authorName}
                </AppText>
              )}
              <AppText variant="micro" color="textSecondary" style={styles.time}>
                {formatTime(item.created_at)}
              </AppText>
            </Row>
          )}
          {item.kind === 'crisis_resources' && item.status === 'sent' ? (
            <>
              <CrisisCard />
              <View style={styles.cardOptions}>
                <TextLink
                  label="Message options"
                  color="textSecondary"
                  variant="label"
                  onPress={selectMessage}
                />
              </View>
            </>
          ) : (
            <MessageBubble
              text={text}
              isOwn={item.is_own}
              aria-label={`${authorName}: ${text}`}
              onPress={selectMessage}
              onLongPress={selectMessage}
            />
          )}
          <DeliveryStatus item={item} />
        </View>
      </Row>
    </>
  );
});

function DayHeading({ day }: { day: DayKey }): ReactElement {
  const today = useToday();

  return (
    <AppText role="heading" variant="label" color="textSecondary" align="center" style={styles.day}>
      {formatRelativeDay(day, today)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.md },
  row: { alignItems: 'flex-end' },
  groupStart: { paddingTop: SPACING.sm },
  avatar: { width: AVATAR_SIZE },
  content: { flex: 1, gap: SPACING.xs },
  byline: { paddingHorizontal: SPACING.xs },
  ownByline: { justifyContent: 'flex-end' },
  cardOptions: { alignItems: 'flex-end', padding: SPACING.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
