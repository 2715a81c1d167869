import { z } from 'zod';

export type MessagesByCode = Partial<Record<string, string>>;

interface ApiErrorDetails {
  status?: number;
  fields?: Record<string, string>;
  cause?: unknown;
}

/**
 * `code` is the server's, or one of the app's own: `timeout`, `network_error`, `download_failed`,
 * `already_saved` and `unexpected_response`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  /** Text for the user, by camelCase request field. */
  readonly fields: Record<string, string>;

  constructor(code: string, { status, fields = {}, cause }: ApiErrorDetails = {}) {
    super(`API request failed with code=${code} status=${status ?? 'none'}`, { cause });
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

export function parseErrorResponse(status: number, body: string): ApiError {
  try {
    const { code, fields } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError(code, { status, fields: fields ?? {} });
  } catch (cause) {
    // A reverse proxy or a captive portal answers with its own page.
    return new ApiError(status === 413 ? 'payload_too_large' : 'unexpected_response', {
      status,
      cause,
    });
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGES: MessagesByCode = {
  network_error: "Can't reach Keyhall. Check your connection and try again.",
  timeout: 'This is taking too long. Check your connection and try again.',
  download_failed: 'Couldn’t download the file. Check your connection and try again.',
  unauthorized: 'Your session has ended. Please sign in again.',
  account_disabled: 'Account disabled',
  forbidden: "You don't have access to this.",
  not_found: 'This is no longer available.',
  already_saved:
    'Your first try went through, so your later changes are not saved. Go back and open it to change it.',
  conflict: 'This was just changed. Refresh and try again.',
  payload_too_large: 'That file is too large.',
  invalid_input: 'Check what you entered and try again.',
  invalid_media: 'That upload is no longer available. Choose the file again.',
  wrong_media_kind: 'That kind of file can’t be used here. Choose another one.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  service_unavailable: 'Keyhall is briefly unavailable. Try again in a moment.',
};

/** The text to show for `error`. `messagesByCode` is the feature's own table and comes first. */
export function getErrorMessage(error: unknown, messagesByCode: MessagesByCode = {}): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  return (
    messagesByCode[error.code] ??
    Object.values(error.fields)[0] ??
    COMMON_MESSAGES[error.code] ??
    FALLBACK_MESSAGE
  );
}
