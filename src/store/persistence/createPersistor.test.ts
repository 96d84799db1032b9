import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { advanceClock, installFakeClock } from '@test/fakes/fakeClock';

import { createPersistor } from './createPersistor';

installFakeClock();

function createTestPersistor() {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const getState = () => ({ textDrafts: { draftsByKey: {} } });
  return {
    setItem,
    persistor: createPersistor({ storage, userId: 'user-1', getState, onWriteSettled: jest.fn() }),
  };
}

it('writes a slice once for changes in quick succession', async () => {
  const { persistor, setItem } = createTestPersistor();

  persistor.scheduleWrite('textDrafts');
  await advanceClock(100);
  persistor.scheduleWrite('textDrafts');
  await advanceClock(1_000);

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('cancels the timer of a scheduled write when it stops', () => {
  const { persistor } = createTestPersistor();
  persistor.scheduleWrite('textDrafts');

  persistor.stop();

  expect(jest.getTimerCount()).toBe(0);
});
