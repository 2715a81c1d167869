import { z } from 'zod';

export const webUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Enter a link that starts with http:// or https://.' })
  .max(2000, 'This link is too long.');
