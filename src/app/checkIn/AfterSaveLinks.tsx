import { type NavigationAction, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { OPEN_PEER_SUPPORT } from '@/app/navigation/navigationActions';
import { ActionTile } from '@/components/controls/ActionTile';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { AFTER_CALL_PROMPT_ID } from '@/constants/prompts';
import { useIsPro } from '@/hooks/billing/useIsPro';

type AfterSaveLinksProps = { callId: string | undefined; onOpen: (action: NavigationAction) => void };

type Link = { label: string; icon: IconName; color: ColorName; action: NavigationAction };

function listLinks(callId: string | undefined, isPro: boolean): Link[] {
  const openCompanion = StackActions.replace('Companion', { callId });
  const openJournal = StackActions.replace('JournalEditor', { callId, promptId: AFTER_CALL_PROMPT_ID });
  return [
    isPro
      ? { label: 'Talk it through', icon: 'sparkles-outline', color: 'accent', action: openCompanion }
      : { label: 'Journal', icon: 'book-outline', color: 'wellness', action: openJournal },
    { label: 'Peer support', icon: 'heart-outline', color: 'crew', action: OPEN_PEER_SUPPORT },
    { label: 'Log another', icon: 'add', color: 'calls', action: StackActions.replace('LogCall') },
  ];
}

/** Renders nothing while the keyboard is open, which leaves the space to the note. */
export function AfterSaveLinks({ callId, onOpen }: AfterSaveLinksProps): ReactElement | null {
  const isPro = useIsPro();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Row>
      {listLinks(callId, isPro).map(({ action, ...link }) => (
        <ActionTile key={link.label} {...link} onPress={() => onOpen(action)} />
      ))}
    </Row>
  );
}
