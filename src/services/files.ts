import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

export type PickedFile = { content: Blob; deleteTemporaryCopy: () => void };

/** Exchanges files with other apps. Each exchange needs an unencrypted temporary copy. */
export type FileService = {
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => void;
};

const SHARING_DIRECTORY_NAME = 'Sharing';
/** expo-document-picker chooses this name. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** On Android, the receiving app can start reading the file after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      setTimeout(() => deleteIfExists(directory), SHARED_FILE_LIFETIME_MS);
    }
  },

  async pickFile() {
    // No type filter: mail and cloud apps on Android often label a file application/octet-stream.
    const { assets } = await getDocumentAsync();
    if (!assets?.[0]) {
      return null;
    }
    const content = new File(assets[0].uri);
    return { content, deleteTemporaryCopy: () => deleteIfExists(content) };
  },

  deleteTemporaryFiles() {
    for (const directoryName of [SHARING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
  },
};
