import type { Services } from '@/services/types';

type ApiConfig = Pick<Services, 'apiUrl' | 'tokenStorage' | 'crashReporter' | 'fileSharer'>;

let config: ApiConfig | undefined;

export function configureApi(newConfig: ApiConfig): void {
  config = newConfig;
}

export function getApiConfig(): ApiConfig {
  if (!config) {
    throw new Error('configureApi must be called before the API is used');
  }
  return config;
}

/** Prefixes an API path such as `/media/<id>` with the server's address. Other URLs are unchanged. */
export function resolveApiUrl(url: string): string {
  return isApiPath(url) ? `${getApiConfig().apiUrl}${url}` : url;
}

export function isApiPath(url: string): boolean {
  return url.startsWith('/');
}

export function reportError(error: unknown): void {
  getApiConfig().crashReporter.recordError(error);
}
