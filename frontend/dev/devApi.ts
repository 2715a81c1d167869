/** The dev API runs on the computer that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`;
}
