import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Message } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { markChannelRead } from '@/store/chat/receiving';
import { selectIsSocketConnected } from '@/store/socket/slice';

/** Clears the user's own unread count while the chat is on screen. Other people never see the marker. */
export function useReadMarker(channelId: string, messages: readonly Message[]): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const sequence = messages.findLast((message) => !message.is_own)?.sequence;

  useEffect(() => {
    if (isFocused && isConnected && sequence !== undefined) {
      void dispatch(markChannelRead(channelId, sequence));
    }
  }, [dispatch, channelId, sequence, isFocused, isConnected]);
}
