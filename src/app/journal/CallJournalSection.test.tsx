import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';
import { fillRequiredFields, saveFromAnyStep } from '@test/screens/callWizard';

async function openEditorAfterSavingCall() {
  await renderApp();
  await fillRequiredFields();
  await saveFromAnyStep();
  await pressButton('Journal');
}

it("shows an entry written from the after-save sheet in the call's detail", async () => {
  await openEditorAfterSavingCall();
  fireEvent.changeText(screen.getByLabelText('Your entry'), 'Two mugs set out');

  await pressButton('Save');
  await pressButton(/^Chest pain/);

  expect(screen.getByRole('button', { name: /Two mugs set out/ })).toBeOnTheScreen();
});

it('does not advertise paid prompts in the logging flow', async () => {
  await openEditorAfterSavingCall();

  await pressButton('Change prompt');

  expect(screen.getByRole('heading', { name: 'Pick a prompt' })).toBeOnTheScreen();
  expect(screen.queryByText('With Tailboard Pro')).not.toBeOnTheScreen();
});
