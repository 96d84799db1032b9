import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGetSupportRequestQuery } from '@/api/generated';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { useNotFoundEffect } from '@/hooks/data/useNotFoundEffect';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { canAccept } from '@/lib/support/requestStates';
import { discardUnsentText } from '@/store/chat/unsentText';

import { RequestOffer } from './RequestOffer';
import { SupportThread } from './SupportThread';

export function SupportThreadScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { requestId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestQuery = useGetSupportRequestQuery({ requestId }, { refetchOnMountOrArgChange: true });
  // A push can change requestId, and `data` would still hold the previous request.
  const request = requestQuery.currentData;
  const isOffer = request !== undefined && canAccept(request);

  /** The request and its channel can both be refused, and only the first refusal may leave the screen. */
  function closeRefusedThread(): void {
    if (navigation.isFocused()) {
      dispatch(discardUnsentText(requestId));
      showToast(
        isOffer
          ? 'Another supporter accepted this request, or it was canceled.'
          : 'This conversation is no longer available.',
        'error',
      );
      navigation.goBack();
    }
  }

  useNotFoundEffect(requestQuery, closeRefusedThread);

  if (!request) {
    return (
      <Screen title="Peer support" leading="back" tint="crew">
        <QueryBoundary query={{ ...requestQuery, data: request }} subject="this conversation">
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  return isOffer ? (
    <RequestOffer key={requestId} request={request} />
  ) : (
    <SupportThread key={requestId} request={request} onRefused={closeRefusedThread} />
  );
}
