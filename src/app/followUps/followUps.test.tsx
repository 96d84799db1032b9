import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { getPastTimestamp } from '@test/factories/wellness';
import { renderApp } from '@test/render/renderApp';
import { finishTransitions, installWellnessClock } from '@test/screens/wellness';

installWellnessClock();

async function renderCall(daysAgo, hasFollowUp = true) {
  const call = buildCall({ occurred_at: getPastTimestamp(daysAgo), has_follow_up: hasFollowUp });
  const { services } = await renderApp({ records: { calls: [call] } });
  await finishTransitions();
  return { call, notifications: services.notifications };
}

async function enableFollowUps() {
  await pressButton(/^Chest pain/);
  fireEvent(screen.getByLabelText('Check on me later'), 'valueChange', true);
  await finishTransitions();
}

function queryHomeCard() {
  return screen.queryByRole('heading', { name: 'Follow-up' });
}

it('schedules the remaining follow-ups when the switch is turned on', async () => {
  const { call, notifications } = await renderCall(10, false);

  await enableFollowUps();

  const expectedNotification = { target: { kind: 'followUp', callId: call.id } };
  expect(notifications.getScheduled()).toMatchObject([expectedNotification, expectedNotification]);
});

it('says when notifications are not allowed', async () => {
  const { notifications } = await renderCall(0, false);
  notifications.setPermission(false);

  await enableFollowUps();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it.each([
  [3, true, true],
  [21, true, true],
  [4, true, false],
  [3, false, false],
])(
  'decides on the Home card %i days after a call with has_follow_up %p',
  async (daysAgo, hasFollowUp, isExpected) => {
    await renderCall(daysAgo, hasFollowUp);

    expect(queryHomeCard() !== null).toBe(isExpected);
  },
);

it.each([
  ['Check in', 'heading', 'How are you after that one?'],
  ['Write', 'heading', "What can you see about that call now that you couldn't on scene?"],
  ['Peer support', 'tab', 'Peer support'],
])('opens the option %s', async (optionName, expectedRole, expectedName) => {
  await renderCall(3);

  await userEvent.press(
    within(screen.getByLabelText('Follow-up options')).getByRole('button', { name: optionName }),
  );
  await finishTransitions();

  expect(screen.getByRole(expectedRole, { name: expectedName })).toBeOnTheScreen();
});

it("dismisses the card and today's notification, and keeps the later ones", async () => {
  const { notifications } = await renderCall(3);

  await pressButton('Dismiss follow-up');

  expect(queryHomeCard()).not.toBeOnTheScreen();
  expect(notifications.getScheduled()).toHaveLength(2);
});

it('cancels every remaining follow-up from the card', async () => {
  const { notifications } = await renderCall(3);

  await pressButton('Stop follow-ups for this call');
  await finishTransitions();

  expect(queryHomeCard()).not.toBeOnTheScreen();
  expect(notifications.getScheduled()).toEqual([]);
});

it('offers the options when the notification is tapped a day late', async () => {
  const { call, notifications } = await renderCall(4);

  await act(async () => notifications.emitTap({ kind: 'followUp', callId: call.id }));

  expect(screen.getByLabelText('Follow-up options')).toBeOnTheScreen();
});
