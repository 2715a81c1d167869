import { z } from 'zod';

import { ApiError } from './errors';
import type { TextResponse } from './fetchText';
import { useSessionStore } from './sessionStore';

const createBodySchema = z.object({ id: z.string() });

/** The bodies of create requests that the server may have saved without the app hearing of it. */
const unconfirmedBodiesById = new Map<string, string[]>();

function setUnconfirmedBodies(id: string, bodies: string[]): void {
  if (bodies.length > 0) {
    unconfirmedBodiesById.set(id, bodies);
  } else {
    unconfirmedBodiesById.delete(id);
  }
}

function parseCreateId(body: string): string | undefined {
  return body ? createBodySchema.safeParse(JSON.parse(body)).data?.id : undefined;
}

/**
 * A create that timed out may have been saved, and a retry under its `id` then returns that first
 * version. Throws `already_saved` if the user edited the form in between, so that the form stays
 * open instead of reporting that the edits were saved.
 */
export async function detectIgnoredEdits(
  request: Request,
  send: () => Promise<TextResponse>,
): Promise<TextResponse> {
  const body = request.method === 'POST' ? await request.clone().text() : '';
  const id = parseCreateId(body);
  if (id === undefined) {
    return send();
  }
  const earlierBodies = unconfirmedBodiesById.get(id) ?? [];
  setUnconfirmedBodies(id, [...earlierBodies, body]);

  const response = await send();
  if (response.isReplayed && earlierBodies.some((earlierBody) => earlierBody !== body)) {
    void useSessionStore.getState().queryClient.invalidateQueries();
    throw new ApiError('already_saved', { status: response.status });
  }
  // After a 5xx the outcome is unknown. A refusal saved nothing, but an earlier request may have.
  if (response.status < 500) {
    setUnconfirmedBodies(id, response.status < 300 ? [] : earlierBodies);
  }
  return response;
}
