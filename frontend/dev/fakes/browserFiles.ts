import type { FileSharer, FileUploader } from '@/services/types';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads the file where a phone opens its share sheet. */
export const browserFileSharer: FileSharer = {
  async shareRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`Download of url=${url} failed with status=${response.status}`);
    }
    downloadBlob(await response.blob(), fileName);
  },

  async shareTextFile({ content, fileName, mimeType }) {
    downloadBlob(new Blob([content], { type: mimeType }), fileName);
  },

  deleteSharedFiles: async () => undefined,
};

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ url, headers, file, fields = {}, onProgress, signal }) {
    const content = await (await fetch(file.uri)).blob();
    const form = new FormData();
    form.append('file', new File([content], file.fileName, { type: file.mimeType }));
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    signal?.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`Upload to url=${url} got no response`));
      request.onabort = () => reject(new Error(`Upload to url=${url} was aborted`));
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
