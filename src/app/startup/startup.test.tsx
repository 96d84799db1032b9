import { screen } from '@testing-library/react-native';

import { flushPersistedState } from '@/store/persistence/thunks';
import { selectCalls } from '@/store/records/selectors';
import { saveRecord } from '@/store/records/thunks';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { selectTextDraft, textDraftChanged } from '@/store/textDrafts/slice';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildUser } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';
import { createTestStore } from '@test/store/createTestStore';

const user = buildUser();
const DRAFT_KEY = 'checkInNote:general';
const DRAFT = { text: 'Long night', confirmedTexts: [], baseText: '' };

/** The device is offline, with one unsynced call and one draft. */
async function createDeviceWithUnsyncedData() {
  const { store, server, services } = await createTestStore({ user });
  server.setReachable(false);
  await store.dispatch(saveRecord('calls', buildCall()));
  store.dispatch(textDraftChanged({ key: DRAFT_KEY, draft: DRAFT }));
  await store.dispatch(flushPersistedState());
  return services;
}

async function confirmReset() {
  await pressButton('Restore from backup');
  await pressButton('Erase and restore');
  await screen.findByRole('tab', { name: 'Home' });
}

describe('failed read', () => {
  async function restartWithUnreadableDatabase() {
    const { services } = await renderApp({ records: { calls: [buildCall()] } });
    services.database.setReadable(false);
    return renderApp({ services });
  }

  it('shows an error instead of an empty logbook', async () => {
    await restartWithUnreadableDatabase();

    expect(await screen.findByText("Your logbook didn't open")).toBeOnTheScreen();
  });

  it('opens the logbook on Retry', async () => {
    const { store, services } = await restartWithUnreadableDatabase();
    services.database.setReadable(true);

    await pressButton('Retry');

    await screen.findByRole('tab', { name: 'Home' });
    expect(selectCalls(store.getState())).toHaveLength(1);
  });
});

describe('corrupt database', () => {
  const PRIMARY_KEY_INDEX = 'sqlite_autoindex_records_1';

  async function restartWithCorruptPage(objectName: string) {
    const services = await createDeviceWithUnsyncedData();
    services.database.corruptRootPage(objectName);
    return renderApp({ services });
  }

  it('states what a reset loses', async () => {
    await restartWithCorruptPage('records');

    await pressButton('Restore from backup');

    expect(await screen.findByText(/^You'll lose 1 entry that never got backed up/)).toBeOnTheScreen();
  });

  it('keeps the drafts through a reset', async () => {
    const { store } = await restartWithCorruptPage('records');

    await confirmReset();

    expect(selectTextDraft(store.getState(), DRAFT_KEY)).toEqual(DRAFT);
  });

  it('keeps the unsynced records that are still readable through a reset', async () => {
    const { store } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);

    await confirmReset();

    expect(selectCalls(store.getState())).toHaveLength(1);
    expect(selectUnsyncedCounts(store.getState()).recordCount).toBe(1);
  });
});

describe('missing key', () => {
  async function restartWithoutKey(keyName = 'databaseKey') {
    const services = await createDeviceWithUnsyncedData();
    await services.secureStorage.removeItem(`${keyName}.${user.id}`);
    return renderApp({ services });
  }

  it('erases nothing without confirmation', async () => {
    const { services } = await restartWithoutKey();
    const deleteDatabase = jest.spyOn(services.database, 'delete');

    await pressButton('Restore from backup');
    await pressButton('Cancel');

    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  it('keeps the drafts when only the database key is missing', async () => {
    const { store } = await restartWithoutKey('databaseKey');

    await confirmReset();

    expect(selectTextDraft(store.getState(), DRAFT_KEY)).toEqual(DRAFT);
  });

  it('keeps the unsynced records when only the key of the drafts is missing', async () => {
    const { store } = await restartWithoutKey('stateKey');

    await confirmReset();

    expect(selectCalls(store.getState())).toHaveLength(1);
  });
});
