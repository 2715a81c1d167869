import { z } from 'zod';

export const webUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Enter a link that starts with http:// or https://.' })
  .max(2000, 'This link is too long.');

const LEADING_HOST_NAME = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

/** Completes "mls.example.com/login" to an https URL, and returns other text unchanged. */
export function addMissingScheme(text: string): string {
  return LEADING_HOST_NAME.test(text) ? `https://${text}` : text;
}
