import { randomUUID } from 'expo-crypto';

/** The `id` of a create request. Reuse it for a retry, so that the server returns the first result. */
export function createId(): string {
  return randomUUID();
}
