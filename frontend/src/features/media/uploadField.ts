import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import type { PickedFile } from './pickers';
import { useMediaUpload, type MediaFile } from './useMediaUpload';

/** A field's value while its upload is running or has failed. */
const PENDING_UPLOAD = 'pending-upload';

/** The schema of an image or file field. It keeps a form from being saved without its upload. */
export const mediaUrlSchema = z
  .string({ error: 'Choose a file.' })
  .refine((url) => url !== PENDING_UPLOAD, 'Finish this upload or remove it first.');

interface UploadFieldOptions {
  value: string | null | undefined;
  onChange: (url: string | null) => void;
  onUploaded?: (media: MediaFile, file: PickedFile) => void;
}

/** Binds an upload to a form value that is the URL of the stored file. */
export function useUploadField({ value, onChange, onUploaded }: UploadFieldOptions) {
  // What a cancelled upload restores; undefined until the first upload starts.
  const previousUrlRef = useRef<string | null | undefined>(undefined);
  const upload = useMediaUpload((media, file) => {
    onChange(media.url);
    onUploaded?.(media, file);
  });
  const isUnfinished = value === PENDING_UPLOAD;

  // A draft restored after a restart can hold the marker of an upload that no longer exists.
  const discardOrphanedMarker = useEffectEvent(() => onChange(null));
  useEffect(() => {
    if (isUnfinished && previousUrlRef.current === undefined) {
      discardOrphanedMarker();
    }
  }, [isUnfinished]);

  return {
    url: isUnfinished ? null : (value ?? null),
    isUnfinished,
    upload: {
      ...upload,
      start(file: PickedFile) {
        if (!isUnfinished) {
          previousUrlRef.current = value ?? null;
        }
        upload.start(file);
        onChange(PENDING_UPLOAD);
      },
      clear() {
        upload.clear();
        onChange(isUnfinished ? (previousUrlRef.current ?? null) : null);
      },
    },
  };
}
