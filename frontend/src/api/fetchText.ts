import { ApiError } from './errors';

export interface TextResponse {
  status: number;
  body: string;
  /** The server returned the result of an earlier request with the same `id`. */
  isReplayed?: boolean;
}

/** `timeoutMs` covers the body too, because a poor signal can stall after the headers. */
export async function fetchText(request: Request, timeoutMs: number): Promise<TextResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return {
      status: response.status,
      body: await response.text(),
      isReplayed: response.headers.has('Idempotent-Replayed'),
    };
  } catch (cause) {
    if (request.signal.aborted) {
      throw cause;
    }
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error', { cause });
  } finally {
    clearTimeout(timer);
  }
}
