import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { TextLink } from '@/components/TextLink';
import type { IconName } from '@/constants/icons';
import { FOLLOW_UP_PROMPT_ID } from '@/constants/prompts';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLocalWrite } from '@/hooks/useLocalWrite';
import { useToast } from '@/hooks/useToast';
import { setFollowUpsEnabled } from '@/store/followUps/thunks';
import { selectCallById } from '@/store/records/selectors';

type FollowUpOptionsProps = {
  callId: string;
  /** Runs before an option navigates, and after the follow-ups are cancelled. */
  onDone?: () => void;
};

export function FollowUpOptions({ callId, onDone }: FollowUpOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const call = useAppSelector((state) => selectCallById(state, callId));

  async function cancelFollowUps(followedCall: Call): Promise<void> {
    if (await runWrite(() => dispatch(setFollowUpsEnabled(followedCall, false)))) {
      showToast('Follow-ups stopped');
      onDone?.();
    }
  }

  function renderOption(label: string, icon: IconName, openScreen: () => void): ReactElement {
    function handlePress(): void {
      onDone?.();
      openScreen();
    }
    return <Chip label={label} icon={icon} size="small" color="wellness" onPress={handlePress} />;
  }

  return (
    <>
      <Row isWrapping role="group" aria-label="Follow-up options">
        {renderOption('Check in', 'happy-outline', () => navigation.navigate('CheckIn', { callId }))}
        {renderOption('Write', 'book-outline', () =>
          navigation.navigate('JournalEditor', { callId, promptId: FOLLOW_UP_PROMPT_ID }),
        )}
        {renderOption('Peer support', 'heart-outline', () =>
          navigation.navigate('Tabs', { screen: 'Crew', params: { section: 'support' } }, { pop: true }),
        )}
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
