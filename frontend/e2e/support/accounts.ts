import type { Schemas } from '@/api/types';

import { API_URL } from './environment';
import accounts from '../../../backend/dev/seed_data/accounts.json';

export type Role = Schemas['Profile']['role'];

export interface Account {
  email: string;
  password: string;
}

/** A role stands for its first test login. */
export type Actor = Role | Account;

export function getAccount(role: Role, index = 0): Account {
  const account = accounts.filter((candidate) => candidate.role === role)[index];
  if (!account) {
    throw new Error(`accounts.json has no login with role=${role} at index=${index}`);
  }
  return account;
}

async function sendRequest(method: string, path: string, body?: object, token?: string) {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(body && !isMultipart && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} failed with status=${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** A new session of `actor`. Its methods return the JSON body and throw unless the status is 2xx. */
export async function createApiSession(actor: Actor) {
  const { email, password } = typeof actor === 'string' ? getAccount(actor) : actor;
  const { token, profile }: { token: string; profile: Schemas['Profile'] } = await sendRequest(
    'POST',
    '/auth/sign-in',
    { email, password },
  );
  return {
    token,
    profile,
    get: (path: string) => sendRequest('GET', path, undefined, token),
    post: (path: string, body: object = {}) => sendRequest('POST', path, body, token),
    put: (path: string, body: object = {}) => sendRequest('PUT', path, body, token),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body, token),
    delete: (path: string) => sendRequest('DELETE', path, undefined, token),
  };
}

export type ApiSession = Awaited<ReturnType<typeof createApiSession>>;

/** What the dev API recorded instead of sending. */
export const getRecordedPushes = () => sendRequest('GET', '/dev/pushes');
export const getRecordedMail = async (apiUrl = API_URL) =>
  (await fetch(`${apiUrl}/dev/mail`)).json();
