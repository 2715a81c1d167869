import createClient from 'openapi-fetch';

import { resolveApiUrl } from './config';
import { ApiError } from './errors';
import { fetchText } from './fetchText';
import { detectIgnoredEdits } from './ignoredEdits';
import type { paths } from './schema';
import { sendAuthenticated } from './transport';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves the path per request, because the entry point supplies the address after this module loads. */
class ApiRequest extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(typeof input === 'string' ? resolveApiUrl(input) : input, init);
  }
}

async function sendRequest(request: Request): Promise<Response> {
  const { status, body } = await sendAuthenticated((headers) => {
    if (!request.headers.has('Authorization')) {
      Object.entries(headers).forEach(([name, value]) => request.headers.set(name, value));
    }
    return detectIgnoredEdits(request, () => fetchText(request, REQUEST_TIMEOUT_MS));
  });
  return new Response(body || null, { status });
}

/** The typed client. A call rejects with an ApiError for every status but 2xx. */
export const api = createClient<paths>({ Request: ApiRequest, fetch: sendRequest });

interface ApiResult {
  data?: unknown;
  response: Response;
}

type SuccessResult<Result> = Extract<Result, { error?: never }> & ApiResult;

function isSuccess<Result extends ApiResult>(
  result: Result,
): result is Result & SuccessResult<Result> {
  return result.response.ok;
}

/** Returns the body of a call: `unwrapResponse(api.GET('/me'))`. */
export async function unwrapResponse<Result extends ApiResult>(
  call: Promise<Result>,
): Promise<SuccessResult<Result>['data']> {
  const result = await call;
  if (!isSuccess(result)) {
    throw new ApiError('unexpected_response', { status: result.response.status });
  }
  return result.data;
}
