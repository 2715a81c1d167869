import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type {
  FileDescription,
  FileSharer,
  FileUploader,
  TextFile,
  UploadRequest,
} from '@/services/types';

import { isApiPath, resolveApiUrl } from './config';
import { ApiError } from './errors';
import { useSessionStore } from './sessionStore';
import { createAuthHeaders, sendAuthenticated } from './transport';

type ApiFile = FileDescription & { path: string };

export async function shareApiFile(
  fileSharer: FileSharer,
  { path, ...description }: ApiFile,
): Promise<void> {
  if (!isApiPath(path)) {
    throw new Error('path must start with "/": the session token goes to the API only');
  }
  const headers = createAuthHeaders(useSessionStore.getState().token);
  try {
    await fileSharer.shareRemoteFile({ ...description, url: resolveApiUrl(path), headers });
  } catch (cause) {
    throw new ApiError('download_failed', { cause });
  }
}

/** A mutation that opens the share sheet for an API `path` or for text `content`. */
export function useShareFile() {
  const { fileSharer } = useServices();

  return useMutation({
    mutationFn: (file: TextFile | ApiFile) =>
      'content' in file ? fileSharer.shareTextFile(file) : shareApiFile(fileSharer, file),
  });
}

/** The `fetch` option of `api.POST` for a multipart route. The upload has no timeout. */
export function createUploadFetch(
  fileUploader: FileUploader,
  upload: Omit<UploadRequest, 'url' | 'headers'>,
) {
  return async function sendUpload({ url }: Request): Promise<Response> {
    const { status, body } = await sendAuthenticated((headers) =>
      fileUploader.uploadFile({ ...upload, url, headers }).catch((cause: unknown) => {
        throw upload.signal?.aborted ? cause : new ApiError('network_error', { cause });
      }),
    );
    return new Response(body, { status });
  };
}
