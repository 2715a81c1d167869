import { skipToken, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { resolveApiUrl } from '@/api/config';

const MEDIA_PATH_PATTERN = /^\/media\/([^/?]+)$/;

async function createSignedUrl(url: string): Promise<string> {
  const id = MEDIA_PATH_PATTERN.exec(url)?.[1];
  if (!id) {
    return resolveApiUrl(url);
  }
  const link = await unwrapResponse(api.POST('/media/{id}/link', { params: { path: { id } } }));
  return resolveApiUrl(link.url);
}

/**
 * A query of an absolute URL that a player can open without headers. An external `url` is returned
 * unchanged. A signed link expires, so call `refetch` when playback fails.
 */
export function useSignedUrl(url: string | null | undefined) {
  return useQuery({
    queryKey: ['media', 'signed-url', url],
    queryFn: url ? () => createSignedUrl(url) : skipToken,
    // An automatic refetch would change the URL and restart playback.
    staleTime: 'static',
    gcTime: 0,
  });
}
