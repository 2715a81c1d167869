import { onlineManager } from '@tanstack/react-query';

import { probeApi } from './connectivity';
import { ApiError, parseErrorResponse } from './errors';
import type { TextResponse } from './fetchText';
import { endSession, useSessionStore } from './sessionStore';

export function createAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function isSessionRejected({ status, code }: ApiError): boolean {
  // A mistyped password and a captive portal say nothing about the session.
  const isUnrelated = code === 'invalid_credentials' || code === 'unexpected_response';
  return code === 'account_disabled' || (status === 401 && !isUnrelated);
}

function mayBeUnreachable({ status, code }: ApiError): boolean {
  return status === undefined || code === 'unexpected_response';
}

/** Calls `send` with the session's headers, and throws an ApiError unless the status is 2xx. */
export async function sendAuthenticated(
  send: (headers: Record<string, string>) => Promise<TextResponse>,
): Promise<TextResponse> {
  const { token } = useSessionStore.getState();
  try {
    const response = await send(createAuthHeaders(token));
    if (response.status >= 300) {
      throw parseErrorResponse(response.status, response.body);
    }
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    if (error instanceof ApiError) {
      const isCurrentSession = token !== null && token === useSessionStore.getState().token;
      if (isCurrentSession && isSessionRejected(error)) {
        await endSession(error);
      } else if (mayBeUnreachable(error)) {
        void probeApi();
      }
    }
    throw error;
  }
}
