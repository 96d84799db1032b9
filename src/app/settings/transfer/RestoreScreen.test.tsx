import { screen } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildSyncResponse } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

async function openRestore(content = new Blob(['{}'])) {
  const app = await renderApp();
  const file = { content, deleteTemporaryCopy: jest.fn() };
  app.services.files.pickFile.mockResolvedValue(file);
  await openSettingsRow('Restore from a file');
  return { ...app, file };
}

it('shows the counts once the restored records are on the device', async () => {
  const { store, server } = await openRestore();
  const call = buildCall();
  server.stub('POST /import', { body: { restored_count: 1204, skipped_count: 37 } });
  server.stub('POST /sync', { body: buildSyncResponse({ changes: { calls: [call] } }) });

  await pressButton('Choose a file');

  expect(await screen.findByText('1,204 entries restored')).toBeOnTheScreen();
  expect(screen.getByText('37')).toBeOnTheScreen();
  expect(selectCalls(store.getState())).toEqual([call]);
});

it("shows the server's reason for a refusal and deletes the temporary copy", async () => {
  const { server, file } = await openRestore();
  const message = 'That file is incomplete.';
  server.stub('POST /import', buildErrorResponse(422, 'import_truncated', { message }));

  await pressButton('Choose a file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(file.deleteTemporaryCopy).toHaveBeenCalled();
});

it('refuses an oversized file without uploading it', async () => {
  const { server } = await openRestore({ size: 65 * 1024 * 1024 } as Blob);

  await pressButton('Choose a file');

  expect(await screen.findByText(/The limit is 64 MB/)).toBeOnTheScreen();
  expect(server.getRequests('POST /import')).toEqual([]);
});

it('says when the picker cannot read the file', async () => {
  const { services } = await openRestore();
  services.files.pickFile.mockRejectedValue(new Error('Failed to copy the document'));

  await pressButton('Choose a file');

  expect(await screen.findByText(/Couldn't open that file/)).toBeOnTheScreen();
});

it('shows no error when the picker is cancelled', async () => {
  const { services } = await openRestore();
  services.files.pickFile.mockResolvedValue(null);

  await pressButton('Choose a file');

  expect(screen.queryByRole('alert')).toBeNull();
});
