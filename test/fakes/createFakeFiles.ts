import type { FileService, PickedFile, SharedFile } from '@/services/files';

/** By default, sharing succeeds and the user cancels the picker. */
export function createFakeFiles() {
  return {
    shareFile: jest.fn(async (_file: SharedFile) => {}),
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    deleteTemporaryFiles: jest.fn(),
  } satisfies FileService;
}
