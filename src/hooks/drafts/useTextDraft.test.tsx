import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { TextInput } from 'react-native';

import { CallRow } from '@/components/calls/CallRow';
import { selectTextDraftCount } from '@/store/textDrafts/slice';
import { buildCall } from '@test/factories/records';
import { renderWithStore } from '@test/render/renderWithStore';

import { useTextDraft } from './useTextDraft';

const CALL = buildCall();

function Editor(options) {
  const { draft, changeDraft } = useTextDraft({ draftKey: `reflection:${CALL.id}`, ...options });
  return <TextInput aria-label="Text" value={draft.text} onChangeText={(text) => changeDraft({ text })} />;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Text'), text);
}

it('adds appendedText below the saved text without storing it', async () => {
  const { store } = await renderWithStore(<Editor savedText="Mine." appendedText="Suggested." />);

  expect(screen.getByLabelText('Text').props.value).toBe('Mine.\n\nSuggested.');
  expect(selectTextDraftCount(store.getState())).toBe(0);
});

it('removes the draft when the text equals the saved text again', async () => {
  const { store } = await renderWithStore(<Editor savedText="Mine." />);
  typeText('Mine. More');

  typeText('Mine.');

  expect(selectTextDraftCount(store.getState())).toBe(0);
});

it('does not re-render a list row after the first keystroke', async () => {
  const onRowRender = jest.fn();
  await renderWithStore(
    <>
      <Editor />
      <Profiler id="row" onRender={onRowRender}>
        <CallRow call={CALL} onPress={jest.fn()} />
      </Profiler>
    </>,
  );
  typeText('L');
  onRowRender.mockClear();

  typeText('Long night');

  expect(onRowRender).not.toHaveBeenCalled();
});
