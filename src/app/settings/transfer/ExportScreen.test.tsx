import { act, screen, waitFor } from '@testing-library/react-native';

import { enableAppLock } from '@/store/appLock/thunks';
import { saveRecord } from '@/store/records/thunks';
import { emitAppState } from '@test/actions/emitAppState';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildSyncResponse } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { flushPromises } from '@test/fakes/fakeClock';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

const EXPORT_DOCUMENT = { format: 'tailboard-export', text: 'SpO₂ held' };
const SYNC_FAILURE = buildErrorResponse(503, 'unavailable');

async function openExport() {
  const app = await renderApp();
  app.server.stub('GET /export', { body: EXPORT_DOCUMENT });
  await openSettingsRow('Export');
  return { ...app, shareFile: app.services.files.shareFile };
}

it('shares the bytes of the response as a dated JSON file, without storing them', async () => {
  const { store, shareFile } = await openExport();

  await pressButton('Export');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ name, content }] = shareFile.mock.calls[0];
  expect(name).toMatch(/^tailboard-export-\d{4}-\d\d-\d\d\.json$/);
  expect(Buffer.from(content).toString()).toBe(JSON.stringify(EXPORT_DOCUMENT));
  expect(JSON.stringify(store.getState())).not.toContain(EXPORT_DOCUMENT.format);
});

it('downloads only after a sync has ended', async () => {
  const { server } = await openExport();
  server.clearRequests();
  server.deferNextResponse('POST /sync');

  await pressButton('Export');

  await waitFor(() => expect(server.getRequests('POST /sync')).toHaveLength(1));
  expect(server.getRequests('GET /export')).toEqual([]);
});

it('names the unsynced entries, and exports the rest on request', async () => {
  const { store, server, shareFile } = await openExport();
  server.stub('POST /sync', SYNC_FAILURE);
  await act(() => store.dispatch(saveRecord('calls', buildCall())));
  await pressButton('Export');
  await screen.findByText('1 entry not backed up');

  await pressButton('Export the rest');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
});

it('offers no backup for an entry that the server rejected', async () => {
  const { store, server } = await openExport();
  const call = buildCall();
  const rejection = { record_type: 'calls', id: call.id, errors: { acuity: ['Invalid.'] } };
  server.stub('POST /sync', { body: buildSyncResponse({ rejected_records: [rejection] }) });
  await act(() => store.dispatch(saveRecord('calls', call)));

  await pressButton('Export');

  expect(await screen.findByText(/^An entry needs a correction/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
});

it("shows the server's refusal and shares nothing", async () => {
  const { server, shareFile } = await openExport();
  server.stub('GET /export', buildErrorResponse(429, 'rate_limited', { message: 'Too many tries.' }));

  await pressButton('Export');

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

it('says when the server is unreachable', async () => {
  const { server } = await openExport();
  server.setReachable(false);

  await pressButton('Export');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('does not offer a partial export while the server is unreachable', async () => {
  const { store, server } = await openExport();
  server.setReachable(false);
  await act(() => store.dispatch(saveRecord('calls', buildCall())));

  await pressButton('Export');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Not in this export')).toBeNull();
});

it('says when the file cannot be written', async () => {
  const { shareFile } = await openExport();
  shareFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Export');

  expect(await screen.findByText(/Check this phone's free space/)).toBeOnTheScreen();
});

it('opens no share sheet after the user has left the screen', async () => {
  const { server, shareFile } = await openExport();
  const sendResponse = server.deferNextResponse('GET /export');
  await pressButton('Export');
  await pressButton('Go back');

  sendResponse({ body: EXPORT_DOCUMENT });
  await act(flushPromises);

  expect(shareFile).not.toHaveBeenCalled();
});

it('opens no share sheet above the app lock', async () => {
  const { store, server, shareFile } = await openExport();
  await act(() => store.dispatch(enableAppLock()));
  const sendResponse = server.deferNextResponse('GET /export');
  await pressButton('Export');
  await act(async () => emitAppState('background'));

  sendResponse({ body: EXPORT_DOCUMENT });

  await screen.findByText(/locked before the file was ready/, { includeHiddenElements: true });
  expect(shareFile).not.toHaveBeenCalled();
});
