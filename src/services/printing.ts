import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN } from '@/lib/skills/reportStyles';

import type { SharedFile } from './files';

export type PrintService = {
  /** Renders html as a printable file. baseName has no extension. */
  renderDocument: (html: string, baseName: string) => Promise<SharedFile>;
};

export const devicePrinting: PrintService = {
  async renderDocument(html, baseName) {
    const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
    const { uri } = await printToFileAsync({ html, margins });
    const temporaryFile = new File(uri);
    try {
      return { name: `${baseName}.pdf`, mimeType: 'application/pdf', content: await temporaryFile.bytes() };
    } finally {
      temporaryFile.delete();
    }
  },
};
