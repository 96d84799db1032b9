import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/controls/Button';
import { pressButton } from '@test/actions/presses';
import { renderWithStore } from '@test/render/renderWithStore';

import { ActionSheet } from './ActionSheet';
import { ConfirmSheet } from './ConfirmSheet';

function DeletionFlow({ onDelete = jest.fn() }) {
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  const deleteAction = { label: 'Delete', icon: 'trash', onPress: () => setVisibleSheet('confirmation') };

  return (
    <>
      <Button label="More" onPress={() => setVisibleSheet('actions')} />
      <ActionSheet
        isVisible={visibleSheet === 'actions'}
        onClose={closeSheet}
        title="Entry"
        actions={[deleteAction]}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'confirmation'}
        onClose={closeSheet}
        title="Delete this entry?"
        message="This can't be undone."
        confirmLabel="Delete entry"
        onConfirm={onDelete}
      />
    </>
  );
}

it('hides the screen behind it from screen readers', async () => {
  await renderWithStore(<DeletionFlow />);

  await pressButton('More');

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

it('announces its title when it opens', async () => {
  await renderWithStore(<DeletionFlow />);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('More');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Entry');
});

it('unmounts its content after a backdrop press', async () => {
  await renderWithStore(<DeletionFlow />);
  await pressButton('More');

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryAllByText('Entry', { hidden: true }).length).toBe(0));
});

it('opens while another sheet is closing', async () => {
  const onDelete = jest.fn();
  await renderWithStore(<DeletionFlow onDelete={onDelete} />);
  await pressButton('More');

  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it.each([
  ['closes after a long drag', 200, 0],
  ['stays open after a short drag', 20, 1],
])('%s', async (_title, translationY, expectedSheetCount) => {
  await renderWithStore(<DeletionFlow />);
  await pressButton('More');

  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));

  expect(screen.queryAllByText('Entry').length).toBe(expectedSheetCount);
});

it('closes when its owner unmounts', async () => {
  await renderWithStore(<DeletionFlow />);
  await pressButton('More');

  await screen.rerenderAsync(<></>);

  expect(screen.queryByText('Entry')).toBeNull();
});

it("closes on Android's back action", async () => {
  await renderWithStore(<DeletionFlow />);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('More');
  platform.restore();
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(screen.queryByText('Entry')).toBeNull();
});
