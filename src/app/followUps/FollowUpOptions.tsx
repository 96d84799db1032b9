import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { OPEN_PEER_SUPPORT } from '@/app/navigation/navigationActions';
import { ActionTile } from '@/components/controls/ActionTile';
import { TextLink } from '@/components/controls/TextLink';
import { Row } from '@/components/layout/Row';
import { FOLLOW_UP_PROMPT_ID } from '@/constants/prompts';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { setFollowUpsEnabled } from '@/store/followUps/thunks';
import { selectCallById } from '@/store/records/selectors';

type FollowUpOptionsProps = {
  callId: string;
  /** In a sheet route, each option replaces the sheet. */
  isInSheet?: boolean;
};

export function FollowUpOptions({ callId, isInSheet = false }: FollowUpOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const call = useAppSelector((state) => selectCallById(state, callId));

  async function cancelFollowUps(followedCall: Call): Promise<void> {
    if (await runWrite(() => dispatch(setFollowUpsEnabled(followedCall, false)))) {
      showToast('Follow-ups stopped');
      if (isInSheet) {
        navigation.goBack();
      }
    }
  }

  function openScreen(
    name: 'CheckIn' | 'JournalEditor',
    params: { callId: string; promptId?: string },
  ): void {
    navigation.dispatch(
      isInSheet ? StackActions.replace(name, params) : CommonActions.navigate(name, params),
    );
  }

  return (
    <>
      <Row role="group" aria-label="Follow-up options">
        <ActionTile
          label="Check in"
          icon="happy-outline"
          color="calls"
          onPress={() => openScreen('CheckIn', { callId })}
        />
        <ActionTile
          label="Write"
          icon="book-outline"
          color="wellness"
          onPress={() => openScreen('JournalEditor', { callId, promptId: FOLLOW_UP_PROMPT_ID })}
        />
        <ActionTile
          label="Peer support"
          icon="heart-outline"
          color="crew"
          onPress={() => navigation.dispatch(OPEN_PEER_SUPPORT)}
        />
      </Row>
      {call?.has_follow_up && (
        <Row>
          <TextLink
            label="Stop follow-ups for this call"
            variant="caption"
            color="textSecondary"
            onPress={() => cancelFollowUps(call)}
          />
        </Row>
      )}
    </>
  );
}
