import { z } from 'zod';

/** A required text field, trimmed. */
export function createTextSchema(emptyMessage: string, maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Keep it to ${maxLength.toLocaleString()} characters or fewer.`);
}
