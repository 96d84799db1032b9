import { addHours } from 'date-fns';

import { emitAppState } from '@test/actions/emitAppState';
import { buildShift } from '@test/factories/records';
import { flushPromises } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { requestNotificationPermission } from './thunks';
import { preferencesChanged } from '../preferences/slice';
import { deleteRecord, saveRecord } from '../records/thunks';
import { expireSession, signOut } from '../session/endSession';

const TOKEN = 'token';

function buildShiftInDays(dayCount) {
  const start = addHours(new Date(), dayCount * 24);
  return buildShift({ starts_at: start.toISOString(), ends_at: addHours(start, 12).toISOString() });
}

async function createStoreWithReminder({ shifts, hasPermission = true }) {
  const { store, services } = await createTestStore({ token: TOKEN, records: { shifts } });
  services.notifications.setPermission(hasPermission);
  store.dispatch(preferencesChanged({ isShiftReminderEnabled: true }));
  await flushPromises();
  return { store, services };
}

async function getScheduledTimes(services) {
  await flushPromises();
  return services.notifications.getScheduled().map((notification) => notification.triggerAt);
}

describe('notification listeners', () => {
  const shift = buildShiftInDays(1);

  it('schedules nothing by default', async () => {
    const { services } = await createTestStore({ records: { shifts: [shift] } });

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  it('schedules the ends of future shifts only', async () => {
    const { services } = await createStoreWithReminder({ shifts: [shift, buildShiftInDays(-1)] });

    expect(await getScheduledTimes(services)).toEqual([shift.ends_at]);
  });

  it('schedules the earliest 64 of 100 reminders', async () => {
    const shifts = Array.from({ length: 100 }, (_, index) => buildShiftInDays(index + 1));

    const { services } = await createStoreWithReminder({ shifts });

    expect(await getScheduledTimes(services)).toEqual(shifts.slice(0, 64).map(({ ends_at }) => ends_at));
  });

  it('moves the reminder of a traded shift', async () => {
    const { store, services } = await createStoreWithReminder({ shifts: [shift] });
    const tradedShift = { ...buildShiftInDays(3), id: shift.id };

    await store.dispatch(saveRecord('shifts', tradedShift));

    expect(await getScheduledTimes(services)).toEqual([tradedShift.ends_at]);
  });

  it.each([
    ['its shift is deleted', deleteRecord('shifts', shift.id)],
    ['the reminder is disabled', preferencesChanged({ isShiftReminderEnabled: false })],
    ['the user signs out', signOut()],
  ])('cancels a reminder when %s', async (_, action) => {
    const { store, services } = await createStoreWithReminder({ shifts: [shift] });

    await store.dispatch(action);

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  it('keeps reminders when the session expires', async () => {
    const { store, services } = await createStoreWithReminder({ shifts: [shift] });

    await store.dispatch(expireSession({ token: TOKEN }));

    expect(await getScheduledTimes(services)).toEqual([shift.ends_at]);
  });

  it('restores reminders at start-up', async () => {
    const { services } = await createStoreWithReminder({ shifts: [shift] });
    emitAppState('background');
    await flushPromises();
    await services.notifications.clearAll();

    await createTestStore({ services });

    expect(await getScheduledTimes(services)).toEqual([shift.ends_at]);
  });

  it('schedules reminders after the user accepts the permission prompt', async () => {
    const { store, services } = await createStoreWithReminder({ shifts: [shift], hasPermission: false });
    services.notifications.setPermission(true);

    await store.dispatch(requestNotificationPermission());

    expect(await getScheduledTimes(services)).toEqual([shift.ends_at]);
  });

  it('schedules reminders on foreground after permission is granted in system settings', async () => {
    const { services } = await createStoreWithReminder({ shifts: [shift], hasPermission: false });
    services.notifications.setPermission(true);

    emitAppState('active');

    expect(await getScheduledTimes(services)).toEqual([shift.ends_at]);
  });
});
