import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { installFakeClock } from '@test/fakes/fakeClock';

import { deviceFiles, SHARED_FILE_LIFETIME_MS } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

installFakeClock();

async function shareFile() {
  await deviceFiles.shareFile({ name: 'export.json', mimeType: 'application/json', content: '{}' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

it('keeps a shared file readable after the share sheet closes', async () => {
  const file = await shareFile();

  expect(await file.text()).toBe('{}');
});

it('deletes a shared file after its lifetime', async () => {
  const file = await shareFile();

  jest.advanceTimersByTime(SHARED_FILE_LIFETIME_MS);

  expect(file.exists).toBe(false);
});

it('deletes shared and picked files on request', async () => {
  const sharedFile = await shareFile();
  const pickedFile = new File(Paths.cache, 'DocumentPicker', 'export.json');
  pickedFile.create({ intermediates: true });

  deviceFiles.deleteTemporaryFiles();

  expect([sharedFile.exists, pickedFile.exists]).toEqual([false, false]);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});
