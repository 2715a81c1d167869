export interface StubbedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

type Reply = object | null | ((request: StubbedRequest) => unknown);

let repliesByRoute: Record<string, Reply> = {};
let requests: StubbedRequest[] = [];

/**
 * Adds or replaces replies, keyed as `'GET /posts/1'`. A reply is a JSON body, `null` for 204,
 * `replyWithError(...)`, `failWithNetworkError`, `neverReply`, or a function of the request.
 */
export function stubApi(replies: Record<string, Reply>): void {
  Object.assign(repliesByRoute, replies);
}

export function replyWithError(status: number, code: string, fields?: Record<string, string>) {
  return new ErrorReply(status, { code, message: code, fields });
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

export function neverReply(): Promise<never> {
  return new Promise(() => undefined);
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** The requests made so far to `route`, such as `'POST /posts'`. */
export function getRequests(route: string): StubbedRequest[] {
  return requests.filter(({ method, path }) => `${method} ${path}` === route);
}

async function createResponse(request: Request): Promise<Response> {
  const { method, headers } = request;
  const { pathname: path, searchParams } = new URL(request.url);
  const text = await request.text();
  const query = Object.fromEntries(searchParams);
  const stubbedRequest = {
    method,
    path,
    query,
    headers,
    body: text ? JSON.parse(text) : undefined,
  };
  requests.push(stubbedRequest);

  const reply = repliesByRoute[`${method} ${path}`];
  const body = typeof reply === 'function' ? await reply(stubbedRequest) : reply;
  if (reply === undefined) {
    return new Response(JSON.stringify({ code: 'route_not_stubbed' }), { status: 418 });
  }
  if (body instanceof ErrorReply) {
    return new Response(JSON.stringify(body.body), { status: body.status });
  }
  return body ? new Response(JSON.stringify(body)) : new Response(null, { status: 204 });
}

export function installApiStub(): void {
  repliesByRoute = { 'GET /health': { status: 'ok' } };
  requests = [];
  Object.assign(globalThis, {
    fetch: (request: Request, { signal }: RequestInit) =>
      new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
        createResponse(request).then(resolve, reject);
      }),
  });
}
