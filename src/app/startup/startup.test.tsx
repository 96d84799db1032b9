import { screen } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildUser } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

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

describe('missing key', () => {
  async function restartWithoutKey() {
    const user = buildUser();
    const { services } = await renderApp({ user });
    await services.secureStorage.removeItem(`databaseKey.${user.id}`);
    return renderApp({ services });
  }

  it('erases nothing without confirmation', async () => {
    const { services } = await restartWithoutKey();
    const deleteDatabase = jest.spyOn(services.database, 'delete');

    await pressButton('Restore from backup');
    await pressButton('Cancel');

    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  it('opens Home after a confirmed reset', async () => {
    await restartWithoutKey();

    await pressButton('Restore from backup');
    await pressButton('Erase and restore');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
