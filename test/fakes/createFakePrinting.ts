import type { PrintService } from '@/services/printing';

/** The content of each document is its HTML. */
export function createFakePrinting() {
  return {
    renderDocument: jest.fn(async (html: string, baseName: string) => ({
      name: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      content: html,
    })),
  } satisfies PrintService;
}
