import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/files';

/** A download stands in for the share sheet. A browser needs no temporary copies. */
export const browserFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const content = assets?.[0]?.file;
    return content ? { content, deleteTemporaryCopy: () => {} } : null;
  },

  deleteTemporaryFiles: () => {},
};
