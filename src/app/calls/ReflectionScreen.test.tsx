import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { deleteRecord } from '@/store/records/thunks';
import { emitAppState } from '@test/actions/emitAppState';
import { pressButton } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

async function openEditor() {
  await pressButton(/^Chest pain/);
  await pressButton('Reflect');
}

async function renderEditor(call = buildCall()) {
  const { store, services } = await renderApp({ records: { calls: [call] } });
  await openEditor();
  return { store, services, call, getCall: () => selectCalls(store.getState())[0] };
}

function typeReflection(text) {
  fireEvent.changeText(screen.getByLabelText('Your reflection'), text);
}

it('saves the record on close when no flag is unresolved', async () => {
  const { getCall } = await renderEditor();
  typeReflection('Long night');

  await pressButton('Close');

  expect(getCall().reflection).toBe('Long night');
});

it('keeps flagged text as a draft on close and marks the row', async () => {
  const { getCall } = await renderEditor();
  typeReflection('pt John Smith');

  await pressButton('Close');
  await pressButton('Go back');

  expect(getCall().reflection).toBe('');
  expect(screen.getByText('Reflection not backed up yet')).toBeOnTheScreen();
});

it('keeps the draft when the write on close fails', async () => {
  const { services } = await renderEditor();
  typeReflection('Long night');
  services.database.setWritable(false);

  await pressButton('Close');
  await pressButton('Open the draft');

  expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Long night');
});

it('restores text typed immediately before the app was backgrounded and restarted', async () => {
  const { services } = await renderEditor();
  typeReflection('Long night');

  await act(async () => emitAppState('background'));
  await renderApp({ services });
  await openEditor();

  expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Long night');
});

it('shows the flags on Save and saves after redaction', async () => {
  const { getCall } = await renderEditor();
  typeReflection('47yoM, scared');

  await pressButton('Save');
  await pressButton('Redact all');
  await pressButton('Save');

  expect(getCall().reflection).toBe('40s M, scared');
});

it('does not ask again about confirmed text', async () => {
  const { getCall } = await renderEditor(buildCall({ reflection: 'Poison control is 800-222-1222.' }));
  typeReflection('Remember: poison control is 800-222-1222.');

  await pressButton('Save');

  expect(getCall().reflection).toBe('Remember: poison control is 800-222-1222.');
});

it.each(['Close', 'Save'])('does not advance updated_at on %s without a change', async (buttonName) => {
  const { call, getCall } = await renderEditor(buildCall({ reflection: 'Long night' }));

  await pressButton(buttonName);

  expect(getCall()).toEqual(call);
});

it('does not save discarded changes', async () => {
  const { call, getCall } = await renderEditor();
  typeReflection('Long night');

  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(getCall()).toEqual(call);
});

it('saves the text when the call was deleted elsewhere during the edit', async () => {
  const { store, call, getCall } = await renderEditor();
  typeReflection('Long night');
  await act(() => store.dispatch(deleteRecord('calls', call.id)));

  await pressButton('Save');

  expect(getCall().reflection).toBe('Long night');
});
