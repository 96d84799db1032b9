import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNotFoundError } from '@/api/errors';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { SPACING } from '@/constants/spacing';
import { useNotFoundEffect } from '@/hooks/data/useNotFoundEffect';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToastAnchor } from '@/hooks/useToastAnchor';
import type { ChannelActivity } from '@/lib/chat/findFirstUnreadId';
import { useGetChannelHistoryQuery } from '@/store/chat/chatApi';
import { sendMessage } from '@/store/chat/sending';
import { selectIsSocketConnected } from '@/store/socket/slice';

import { ChannelMessages, type ChannelMessagesProps } from './ChannelMessages';
import { ChannelStatusBanner } from './ChannelStatusBanner';

type ChannelChatProps = Omit<ChannelMessagesProps, 'history' | 'initialActivity'> & {
  activity: ChannelActivity;
  isCrisisMatchingEnabled?: boolean;
  /** Shown above the composer. */
  composerAccessory?: ReactNode;
  /** Replaces the composer. */
  readOnlyNotice?: ReactNode;
  /** The user has no access to the channel. The caller discards its unsent text and closes the screen. */
  onRefused: () => void;
};

/** The live chat of a community or a support thread. It fills a fixed Screen, which avoids the keyboard. */
export function ChannelChat({
  activity,
  isCrisisMatchingEnabled,
  composerAccessory,
  readOnlyNotice,
  onRefused,
  ...messagesProps
}: ChannelChatProps): ReactElement {
  const { channelId } = messagesProps;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Opening the chat marks it as read, which resets activity.
  const [initialActivity] = useState(activity);
  const [footerHeight, setFooterHeight] = useState(0);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const historyQuery = useGetChannelHistoryQuery(channelId, { refetchOnMountOrArgChange: true });

  useNotFoundEffect(historyQuery, onRefused);
  useToastAnchor(isFocused, { edge: 'bottom', offset: insets.bottom + footerHeight });

  return (
    <>
      <View style={styles.messages}>
        <QueryBoundary
          query={historyQuery}
          subject="messages"
          offlineMessage="Messages need a connection. Anything you type stays here until you can send it."
        >
          {(history) => (
            <ChannelMessages {...messagesProps} history={history} initialActivity={initialActivity} />
          )}
        </QueryBoundary>
      </View>
      <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
        {historyQuery.data && (
          <ChannelStatusBanner
            hasCatchUpFailed={historyQuery.isError && !isNotFoundError(historyQuery.error)}
            onRetry={historyQuery.refetch}
          />
        )}
        {readOnlyNotice || (
          <>
            {composerAccessory}
            <MessageComposer
              draftKey={`message:${channelId}`}
              placeholder="Write a message"
              isCrisisMatchingEnabled={isCrisisMatchingEnabled}
              isSendDisabled={!isConnected || !historyQuery.data}
              onSend={(body) => void dispatch(sendMessage({ channelId, body }))}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: 'hidden' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
