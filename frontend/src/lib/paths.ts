/** True for a route of this app such as `/posts/1`; false for a URL, `//host` included. */
export function isAppPath(value: unknown): value is string {
  return typeof value === 'string' && /^\/(?![/\\])/.test(value);
}
