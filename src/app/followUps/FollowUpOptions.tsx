import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { OPEN_PEER_SUPPORT } from '@/app/navigation/navigationActions';
import { Chip } from '@/components/controls/Chip';
import { TextLink } from '@/components/controls/TextLink';
import { Row } from '@/components/layout/Row';
import type { IconName } from '@/constants/icons';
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

  function renderOption(label: string, icon: IconName, onPress: () => void): ReactElement {
    return <Chip label={label} icon={icon} size="small" color="wellness" onPress={onPress} />;
  }

  return (
    <>
      <Row isWrapping role="group" aria-label="Follow-up options">
        {renderOption('Check in', 'happy-outline', () => openScreen('CheckIn', { callId }))}
        {renderOption('Write', 'book-outline', () =>
          openScreen('JournalEditor', { callId, promptId: FOLLOW_UP_PROMPT_ID }),
        )}
        {renderOption('Peer support', 'heart-outline', () => navigation.dispatch(OPEN_PEER_SUPPORT))}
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
