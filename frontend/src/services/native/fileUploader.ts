import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from '../types';
import { createCacheFile } from './cacheFile';

export const nativeFileUploader: FileUploader = {
  async uploadFile({ url, headers, file, fields, onProgress, signal }) {
    // Pickers store files under random names, and the multipart filename is the name on disk.
    const namedFile = createCacheFile(file.fileName);
    try {
      await new File(file.uri).copy(namedFile);
      return await namedFile.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: file.mimeType,
        parameters: fields,
        headers,
        signal,
        // A background session waits for the network indefinitely instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
    } finally {
      namedFile.parentDirectory.delete();
    }
  },
};
