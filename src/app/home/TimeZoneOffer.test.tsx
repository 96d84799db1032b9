import { screen, waitFor } from '@testing-library/react-native';

import { flushPersistedState } from '@/store/persistence/thunks';
import { selectUser } from '@/store/session/selectors';
import { pressButton } from '@test/actions/presses';
import { buildUser } from '@test/factories/records';
import { renderWithStore } from '@test/render/renderWithStore';

import { TimeZoneOffer } from './TimeZoneOffer';

const OFFER_TITLE = 'New time zone?';
const USER = buildUser({ tz: 'America/Denver' });

it("copies the device's zone to the profile", async () => {
  const { store, server } = await renderWithStore(<TimeZoneOffer />, { user: USER });
  server.stub('PATCH /profile', ({ body }) => ({ body: { ...USER, ...body } }));

  await pressButton('Update my time zone');

  await waitFor(() => expect(selectUser(store.getState())?.tz).toBe('America/New_York'));
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('does not repeat a declined offer after a restart', async () => {
  const { store, services } = await renderWithStore(<TimeZoneOffer />, { user: USER });
  await pressButton('Keep my time zone');
  await store.dispatch(flushPersistedState());

  await renderWithStore(<TimeZoneOffer />, { services });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('makes no offer for another name of the same zone', async () => {
  await renderWithStore(<TimeZoneOffer />, { user: buildUser({ tz: 'America/Detroit' }) });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
