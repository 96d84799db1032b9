import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildSyncResponse } from '@test/factories/records';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';

async function saveAndSync(store, call) {
  await act(() => store.dispatch(saveRecord('calls', call)));
  await act(() => store.dispatch(syncNow()));
}

it('lists the three newest calls that are not hidden', async () => {
  const calls = ['fall', 'stroke', 'burns', 'seizure', 'drowning'].map((dispatch_type, index) =>
    buildCall({
      dispatch_type,
      occurred_at: `2026-06-1${index}T12:00:00.000Z`,
      is_hidden_from_home: dispatch_type === 'drowning',
    }),
  );

  await renderApp({ records: { calls } });

  const titles = screen.getAllByText(/^(Fall|Stroke|Burns|Seizure|Drowning)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Seizure', 'Burns', 'Stroke']);
});

it('does not claim an empty logbook during the first download', async () => {
  const server = createFakeServer();
  server.stub('POST /sync', () => new Promise(() => {}));

  await renderApp({ server });

  expect(screen.getByText('Loading your calls')).toBeOnTheScreen();
});

it('does not list the calls of an unfinished first download as the newest', async () => {
  const server = createFakeServer();
  server.stub('POST /sync', () => new Promise(() => {}));
  server.stubOnce('POST /sync', {
    body: buildSyncResponse({ changes: { calls: [buildCall()] }, has_more: true }),
  });

  await renderApp({ server });

  expect(screen.getByText('Loading your calls')).toBeOnTheScreen();
});

it('says that entries are missing after a failed first download', async () => {
  const server = createFakeServer();
  server.stub('POST /sync', { status: 500 });

  await renderApp({ server });

  expect(await screen.findByText(/^Earlier entries haven't all reached this phone/)).toBeOnTheScreen();
});

it('counts the queued entries while offline', async () => {
  const { store, server } = await renderApp();
  server.setReachable(false);

  await saveAndSync(store, buildCall());

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('1 entry waiting to back up')).toBeOnTheScreen();
});

it('retries a failed sync on request', async () => {
  const { store, server } = await renderApp();
  server.stub('POST /sync', { status: 500 });
  await saveAndSync(store, buildCall());
  server.stub('POST /sync', { body: buildSyncResponse() });

  await pressButton('Try now');

  expect(await screen.findByText('Saved entries are backed up')).toBeOnTheScreen();
});

it('keeps the failure banner in place during a retry', async () => {
  const { store, server } = await renderApp();
  server.stub('POST /sync', { status: 500 });
  await saveAndSync(store, buildCall());
  server.stub('POST /sync', () => new Promise(() => {}));

  await pressButton('Try now');

  expect(screen.getByText('Backup is delayed')).toBeOnTheScreen();
});

it('opens a rejected call from the banner', async () => {
  const { store, server } = await renderApp();
  const call = buildCall();
  const rejection = { record_type: 'calls', id: call.id, errors: { acuity: ['Required.'] } };
  server.stub('POST /sync', { body: buildSyncResponse({ rejected_records: [rejection] }) });
  await saveAndSync(store, call);

  await pressButton('See what to correct');
  await pressButton(/^Call · /);

  expect(screen.getByText("This call couldn't be backed up")).toBeOnTheScreen();
});
