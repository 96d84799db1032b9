import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { selectTextDraft } from '@/store/textDrafts/slice';
import { pressButton } from '@test/actions/presses';
import { renderWithStore } from '@test/render/renderWithStore';

import { MessageComposer } from './MessageComposer';

const DRAFT_KEY = 'reply:post-1';

function RemountableComposer({ onSend }: { onSend: () => Promise<boolean> }) {
  const [mountCount, setMountCount] = useState(1);

  return (
    <>
      <MessageComposer key={mountCount} draftKey={DRAFT_KEY} placeholder="Write a reply" onSend={onSend} />
      <Button label="Remount" onPress={() => setMountCount(mountCount + 1)} />
    </>
  );
}

it('keeps text that was typed after a remount when an earlier send succeeds', async () => {
  let resolveSend: (isAccepted: boolean) => void;
  const sendResult = new Promise<boolean>((resolve) => (resolveSend = resolve));
  const { store } = await renderWithStore(<RemountableComposer onSend={() => sendResult} />);
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Good catch');
  await pressButton('Send');
  await pressButton('Remount');
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'One more thought');

  await act(async () => resolveSend(true));

  expect(selectTextDraft(store.getState(), DRAFT_KEY)?.text).toBe('One more thought');
});
