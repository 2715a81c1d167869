import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { isApiPath, resolveApiUrl } from './config';
import { useSessionStore } from './sessionStore';
import { createAuthHeaders } from './transport';

export type ImageSize = 'full' | 'thumbnail';

/** An expo-image source. Only an API path (`/media/<id>`) gets the session token. */
export function useImageSource(
  url: string | null | undefined,
  size: ImageSize = 'full',
): ImageSource | undefined {
  const token = useSessionStore((state) => state.token);

  return useMemo(() => {
    if (!url) {
      return undefined;
    }
    if (!isApiPath(url)) {
      return { uri: url };
    }
    const path = size === 'thumbnail' ? `${url}/thumbnail` : url;
    return { uri: resolveApiUrl(path), headers: createAuthHeaders(token) };
  }, [url, size, token]);
}
