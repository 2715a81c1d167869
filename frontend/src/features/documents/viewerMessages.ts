import { z } from 'zod';

const errorReasonSchema = z.enum(['invalid', 'password', 'unsupported', 'network']);

const viewerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('page'), page: z.number(), pageCount: z.number() }),
  z.object({ type: z.literal('error'), reason: errorReasonSchema }),
]);

export type ViewerErrorReason = z.infer<typeof errorReasonSchema>;

export interface PagePosition {
  /** Starts at 1. */
  page: number;
  pageCount: number;
}

/** Parses what the server's viewer page (features/documents/viewer/viewer.mjs) posts. */
export function parseViewerMessage(data: string) {
  return viewerMessageSchema.parse(JSON.parse(data));
}
