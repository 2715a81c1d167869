import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { FileDescription, FileUploader, TextFile, UploadRequest } from '@/services/types';

import { isApiPath, resolveApiUrl } from './config';
import { ApiError } from './errors';
import { useSessionStore } from './sessionStore';
import { createAuthHeaders, sendAuthenticated } from './transport';

export type SharedFile = TextFile | (FileDescription & { path: string });

/** A mutation that opens the share sheet for an API `path` or for text `content`. */
export function useShareFile() {
  const { fileSharer } = useServices();

  return useMutation({
    mutationFn: (file: SharedFile) => {
      if ('content' in file) {
        return fileSharer.shareTextFile(file);
      }
      const { path, ...description } = file;
      const headers = createAuthHeaders(useSessionStore.getState().token);
      return fileSharer.shareRemoteFile({ ...description, url: getFileUrl(path), headers });
    },
  });
}

/** Posts a multipart request to the API `path`, without a timeout, and returns the JSON body. */
export async function uploadFile<Body>(
  fileUploader: FileUploader,
  path: string,
  request: Omit<UploadRequest, 'url' | 'headers'>,
): Promise<Body> {
  const { body } = await sendAuthenticated((headers) =>
    fileUploader
      .uploadFile({ ...request, url: getFileUrl(path), headers })
      .catch((cause: unknown) => {
        throw request.signal?.aborted ? cause : new ApiError('network_error', { cause });
      }),
  );
  return JSON.parse(body) as Body;
}

function getFileUrl(path: string): string {
  if (!isApiPath(path)) {
    throw new Error('path must start with "/": the session token goes to the API only');
  }
  return resolveApiUrl(path);
}
