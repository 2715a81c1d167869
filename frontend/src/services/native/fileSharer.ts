import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../types';
import { createCacheFile, deleteCacheFiles } from './cacheFile';

// The files stay in the cache because the receiving app reads them after shareAsync resolves.
export const nativeFileSharer: FileSharer = {
  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, createCacheFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async shareTextFile({ content, fileName, mimeType }) {
    const file = createCacheFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  deleteSharedFiles: async () => deleteCacheFiles(),
};
