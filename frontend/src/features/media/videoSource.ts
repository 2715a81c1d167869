import type { VideoSourceObject } from 'expo-video';

function decodeToBytes(text: string): string {
  return text.replace(/%([0-9a-f]{2})/gi, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Moves the `user:password@` of `url` into a header, because Android's player ignores it. */
export function buildVideoSource(url: string): VideoSourceObject {
  const address = new URL(url);
  if (!address.username && !address.password) {
    return { uri: url };
  }
  const credentials = btoa(decodeToBytes(`${address.username}:${address.password}`));
  address.username = '';
  address.password = '';
  return { uri: address.href, headers: { Authorization: `Basic ${credentials}` } };
}
