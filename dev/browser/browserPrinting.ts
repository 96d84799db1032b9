import type { PrintService } from '@/services/printing';

/** A web page cannot create a PDF, so the HTML document stands in for it. */
export const browserPrinting: PrintService = {
  renderDocument: async (html, baseName) => ({
    name: `${baseName}.html`,
    mimeType: 'text/html',
    content: html,
  }),
};
