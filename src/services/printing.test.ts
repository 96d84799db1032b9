import { File } from 'expo-file-system';

import { devicePrinting } from './printing';

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///cache/Print/a.pdf' }) }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPrintedFile(readBytes) {
  const file = { bytes: readBytes, delete: jest.fn() };
  File.mockReturnValue(file);
  return file;
}

it('returns the printed bytes as a named PDF', async () => {
  const content = new Uint8Array([37, 80, 68, 70]);
  mockPrintedFile(async () => content);

  const document = await devicePrinting.renderDocument('<p>Report</p>', 'report');

  expect(document).toEqual({ name: 'report.pdf', mimeType: 'application/pdf', content });
});

it('deletes the temporary file even when reading it fails', async () => {
  const file = mockPrintedFile(() => Promise.reject(new Error('Read failed')));

  await expect(devicePrinting.renderDocument('<p>Report</p>', 'report')).rejects.toThrow('Read failed');

  expect(file.delete).toHaveBeenCalled();
});
