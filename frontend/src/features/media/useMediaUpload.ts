import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { createId } from '@/api/createId';
import { ApiError, getErrorMessage } from '@/api/errors';
import { createUploadFetch } from '@/api/files';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/ServicesContext';

import type { PickedFile } from './pickers';

export type MediaFile = Schemas['MediaFile'];

const MAX_FILE_BYTES = 50 * 1024 * 1024;

const UPLOAD_ERROR_MESSAGES = {
  payload_too_large: 'Too large. Images can be up to 10 MB and files up to 50 MB.',
  empty_file: 'This file is empty. Choose another one.',
  too_many_pixels: 'This image is too large. Choose a smaller one.',
  unreadable_image: "This image can't be read. Choose another one.",
};

export interface MediaUpload {
  status: 'idle' | 'pending' | 'error' | 'success';
  /** The chosen file, from `start` until `clear`. */
  file: PickedFile | undefined;
  /** The stored file, once `status` is `success`. */
  media: MediaFile | undefined;
  percent: number;
  errorMessage: string | undefined;
  start: (file: PickedFile) => void;
  retry: () => void;
  /** Also cancels an upload in progress. */
  clear: () => void;
}

interface UploadAttempt {
  id: string;
  file: PickedFile;
  signal: AbortSignal;
}

/** Uploads one file at a time to `POST /media`, without a timeout. */
export function useMediaUpload(
  onUploaded?: (media: MediaFile, file: PickedFile) => void,
): MediaUpload {
  const { fileUploader } = useServices();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const mutation = useMutation({
    mutationFn: async ({ id, file, signal }: UploadAttempt) => {
      if ((file.byteCount ?? 0) > MAX_FILE_BYTES) {
        throw new ApiError('payload_too_large');
      }
      const fetch = createUploadFetch(fileUploader, {
        file,
        fields: { id },
        signal,
        onProgress: (fraction) => setPercent(Math.round(fraction * 100)),
      });
      return unwrapResponse(api.POST('/media', { fetch }));
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function sendFile(id: string, file: PickedFile) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setPercent(0);
    // A callback passed to mutate runs for the latest attempt only, and not after a reset.
    mutation.mutate(
      { id, file, signal: controllerRef.current.signal },
      { onSuccess: (media) => onUploaded?.(media, file) },
    );
  }

  const { status, variables, data, error } = mutation;
  return {
    status,
    file: variables?.file,
    media: data,
    percent,
    errorMessage: error ? getErrorMessage(error, UPLOAD_ERROR_MESSAGES) : undefined,
    start: (file) => sendFile(createId(), file),
    retry: () => variables && sendFile(variables.id, variables.file),
    clear: () => {
      mutation.reset();
      controllerRef.current?.abort();
    },
  };
}
