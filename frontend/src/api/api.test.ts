import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createProfile } from '@/testing/createProfile';
import { createFakeServices } from '@/testing/fakeServices';
import {
  createPage,
  failWithNetworkError,
  getRequests,
  neverReply,
  replyWithError,
  stubApi,
} from '@/testing/stubApi';

import { getAccountStorageKey } from './accountStorage';
import { api, REQUEST_TIMEOUT_MS, unwrapResponse } from './client';
import { configureApi } from './config';
import { monitorConnectivity, probeApi } from './connectivity';
import { ApiError, getErrorMessage, parseErrorResponse } from './errors';
import { createUploadFetch, shareApiFile } from './files';
import { PERSISTED_QUERY } from './queryClient';
import { MAX_CACHE_BYTES } from './queryPersistence';
import { revokeAbandonedToken } from './revocation';
import { signIn, signOut } from './session';
import { restoreSession, useSessionStore } from './sessionStore';

const PROFILE = createProfile();
const CACHE_KEY = getAccountStorageKey(PROFILE.id, 'queries');
const WRITE_THROTTLE_MS = 1_000;

let services: ReturnType<typeof createFakeServices>;

const getSession = () => useSessionStore.getState();
const getQueryData = (name: string) => getSession().queryClient.getQueryData([name]);

async function cacheQuery(name: string, data: unknown, options: object = PERSISTED_QUERY) {
  await getSession().queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, ...options });
  await jest.advanceTimersByTimeAsync(2 * WRITE_THROTTLE_MS);
}

async function relaunchApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession();
}

async function expectTimeout() {
  stubApi({ 'GET /me': neverReply });
  await Promise.all([
    expect(api.GET('/me')).rejects.toMatchObject({ code: 'timeout' }),
    jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
  ]);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  services = createFakeServices();
  configureApi(services);
  await signIn({ token: 'token-1', profile: PROFILE });
});

describe('requests', () => {
  test('carry the bearer token', async () => {
    stubApi({ 'GET /me': PROFILE });

    expect(await unwrapResponse(api.GET('/me'))).toEqual(PROFILE);
    expect(getRequests('GET /me')[0].headers.get('Authorization')).toBe('Bearer token-1');
  });

  test("reject with the server's code and fields", async () => {
    stubApi({ 'GET /me': replyWithError(422, 'invalid_input', { name: 'Enter a name.' }) });

    await expect(api.GET('/me')).rejects.toMatchObject({
      status: 422,
      code: 'invalid_input',
      fields: { name: 'Enter a name.' },
    });
  });
});

describe('files', () => {
  const file = { fileName: 'a.pdf', mimeType: 'application/pdf' };

  test('an upload goes to its route with the bearer token', async () => {
    const fetch = createUploadFetch(services.fileUploader, { file: { ...file, uri: 'file:///a' } });

    await api.POST('/media', { fetch });

    expect(services.fileUploader.uploadFile.mock.calls[0][0]).toMatchObject({
      url: `${services.apiUrl}/media`,
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  test('a download never sends the token to another host', async () => {
    const result = shareApiFile(services.fileSharer, { ...file, path: 'https://example.test/a' });

    await expect(result).rejects.toThrow('path must start');
    expect(services.fileSharer.shareRemoteFile).not.toHaveBeenCalled();
  });

  test('a failed download has its own error code', async () => {
    services.fileSharer.shareRemoteFile.mockRejectedValue(new Error('Connection lost'));

    const result = shareApiFile(services.fileSharer, { ...file, path: '/media/1' });

    await expect(result).rejects.toMatchObject({ code: 'download_failed' });
  });
});

describe('getErrorMessage', () => {
  test.each([
    [new ApiError('conflict'), 'Slot just taken'],
    [new ApiError('invalid_input', { fields: { name: 'Enter a name.' } }), 'Enter a name.'],
    [new ApiError('account_disabled'), 'Account disabled'],
    [parseErrorResponse(413, '<html>'), 'That file is too large.'],
    [new TypeError('undefined is not a function'), 'Something went wrong. Please try again.'],
  ])('describes %s', (error, expectedMessage) => {
    expect(getErrorMessage(error, { conflict: 'Slot just taken' })).toBe(expectedMessage);
  });
});

describe('the session', () => {
  test.each([
    [401, 'unauthorized'],
    [403, 'account_disabled'],
  ])('ends and is wiped on %i %s', async (status, code) => {
    await cacheQuery('posts', ['post']);
    stubApi({ 'GET /me': replyWithError(status, code) });

    await expect(api.GET('/me')).rejects.toThrow(code);

    expect(getSession()).toMatchObject({ token: null, endError: { code } });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test.each([
    [403, 'forbidden'],
    [401, 'invalid_credentials'],
  ])('survives %i %s', async (status, code) => {
    stubApi({ 'GET /me': replyWithError(status, code) });

    await expect(api.GET('/me')).rejects.toThrow(code);

    expect(getSession().token).toBe('token-1');
  });

  test('survives a timeout with its cache', async () => {
    await cacheQuery('posts', ['post']);

    await expectTimeout();

    expect(getSession().token).toBe('token-1');
    expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('post');
  });

  test("survives a late 401 for the previous session's token", async () => {
    stubApi({
      'GET /me': async () => {
        await signIn({ token: 'token-2', profile: PROFILE });
        return replyWithError(401, 'unauthorized');
      },
    });

    await expect(api.GET('/me')).rejects.toThrow('unauthorized');

    expect(getSession().token).toBe('token-2');
  });

  test('is revoked on the server at sign-out', async () => {
    stubApi({ 'POST /auth/sign-out': null });

    await signOut();

    expect(getRequests('POST /auth/sign-out')[0].headers.get('Authorization')).toBe(
      'Bearer token-1',
    );
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('leaves no shared file after sign-out', async () => {
    stubApi({ 'POST /auth/sign-out': null });

    await signOut();

    expect(services.fileSharer.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  test('does not resume after an offline sign-out', async () => {
    stubApi({ 'POST /auth/sign-out': failWithNetworkError });
    await signOut();

    await relaunchApp();

    expect(getSession().token).toBeNull();
  });

  test('is revoked later after an offline sign-out', async () => {
    stubApi({ 'POST /auth/sign-out': failWithNetworkError });
    await signOut();
    stubApi({ 'POST /auth/sign-out': null });

    await revokeAbandonedToken();

    expect(getRequests('POST /auth/sign-out')).toHaveLength(2);
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('is not revoked while signed in', async () => {
    await revokeAbandonedToken();

    expect(getRequests('POST /auth/sign-out')).toHaveLength(0);
  });
});

describe('the persisted cache', () => {
  test('restores only the queries that opt in', async () => {
    await cacheQuery('posts', ['post']);
    await cacheQuery('search', ['result'], {});

    await relaunchApp();

    expect(getQueryData('posts')).toEqual(['post']);
    expect(getQueryData('search')).toBeUndefined();
  });

  test('keeps the first page of a paged list', async () => {
    const firstPage = createPage(['first'], 'next');
    await cacheQuery('posts', {
      pages: [firstPage, createPage(['second'])],
      pageParams: [null, 'next'],
    });

    await relaunchApp();

    expect(getQueryData('posts')).toEqual({ pages: [firstPage], pageParams: [null] });
  });

  test('keeps the data of a query whose refetch failed', async () => {
    await cacheQuery('posts', ['post']);
    await getSession().queryClient.prefetchQuery({
      queryKey: ['posts'],
      queryFn: failWithNetworkError,
      ...PERSISTED_QUERY,
    });
    await jest.advanceTimersByTimeAsync(2 * WRITE_THROTTLE_MS);

    await relaunchApp();

    expect(getQueryData('posts')).toEqual(['post']);
  });

  test('drops the older query to stay under the byte limit', async () => {
    const largeText = '語'.repeat(MAX_CACHE_BYTES / 5);
    await cacheQuery('older', largeText);
    await cacheQuery('newer', largeText);

    await relaunchApp();

    expect(getQueryData('older')).toBeUndefined();
    expect(getQueryData('newer')).toHaveLength(largeText.length);
  });

  test('discards a write that was queued before sign-out', async () => {
    await cacheQuery('posts', ['post']);
    getSession().queryClient.setQueryData(['posts'], ['first edit']);
    await jest.advanceTimersByTimeAsync(1);
    getSession().queryClient.setQueryData(['posts'], ['second edit']);

    await signOut();
    await jest.advanceTimersByTimeAsync(2 * WRITE_THROTTLE_MS);

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });

  test('is not shown to another account', async () => {
    await cacheQuery('posts', ['post']);

    await signIn({ token: 'token-2', profile: createProfile({ id: 'profile-2' }) });

    expect(getQueryData('posts')).toBeUndefined();
  });
});

describe('connectivity', () => {
  test('is offline when a request and the health check both fail', async () => {
    stubApi({ 'GET /me': failWithNetworkError, 'GET /health': failWithNetworkError });

    await expect(api.GET('/me')).rejects.toThrow('network_error');
    await jest.advanceTimersByTimeAsync(1);

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('stays online when only one route times out', async () => {
    await expectTimeout();
    await probeApi();

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('recovers once the health check answers', async () => {
    const stopMonitoring = monitorConnectivity();
    onlineManager.setOnline(false);

    await jest.advanceTimersByTimeAsync(5_000);
    stopMonitoring();

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('fails a mutation at once while offline', async () => {
    onlineManager.setOnline(false);
    const { queryClient } = getSession();
    const mutation = queryClient
      .getMutationCache()
      .build(queryClient, { mutationFn: failWithNetworkError });

    await expect(mutation.execute(undefined)).rejects.toThrow('Network request failed');
  });
});
