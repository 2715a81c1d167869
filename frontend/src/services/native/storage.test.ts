import { File } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharer } from './fileSharer';
import { nativeFileUploader } from './fileUploader';
import { secureTokenStorage } from './tokenStorage';

const mockContentsByUri = new Map<string, string>();
const mockUpload = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    exists = true;
    create() {}
    delete() {
      [...mockContentsByUri.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .forEach((uri) => mockContentsByUri.delete(uri));
    }
  }
  class MockFile extends Entry {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    parentDirectory = { delete: () => mockContentsByUri.delete(this.uri) };
    write = (content) => mockContentsByUri.set(this.uri, content);
    copy = async (destination) => destination.write(mockContentsByUri.get(this.uri));
    upload = (url, options) => mockUpload(this.uri, url, options);
  }
  return {
    Directory: Entry,
    File: MockFile,
    Paths: { cache: 'cache' },
    UploadType: { MULTIPART: 1 },
  };
});

const URL = 'http://api.test/media';
const HEADERS = { Authorization: 'Bearer token' };
const PICKED_FILE = { uri: 'picked/1234', fileName: 'Lease.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  mockContentsByUri.clear();
  mockContentsByUri.set(PICKED_FILE.uri, 'lease');
});

describe('secureTokenStorage', () => {
  test('stores the token for this device only', async () => {
    await secureTokenStorage.writeToken('token');

    expect(await secureTokenStorage.readToken()).toBe('token');
    expect(jest.mocked(setItemAsync).mock.calls[0][2]).toEqual({
      keychainAccessible: 'this-device-only',
    });
  });

  test('deletes the token', async () => {
    await secureTokenStorage.writeToken('token');

    await secureTokenStorage.deleteToken();

    expect(await secureTokenStorage.readToken()).toBeNull();
  });
});

describe('nativeFileSharer', () => {
  test('shares text under a file name without path separators', async () => {
    await nativeFileSharer.shareTextFile({
      content: 'a,b',
      fileName: '../Q1/Q2.csv',
      mimeType: 'text/csv',
    });

    const [uri] = jest.mocked(shareAsync).mock.calls[0];
    expect(uri).toMatch(/\/\.\.-Q1-Q2\.csv$/);
    expect(mockContentsByUri.get(uri)).toBe('a,b');
  });

  test('deletes the shared copies and no other file', async () => {
    await nativeFileSharer.shareTextFile({ content: 'a', fileName: 'a.csv', mimeType: 'text/csv' });

    await nativeFileSharer.deleteSharedFiles();

    expect([...mockContentsByUri.keys()]).toEqual([PICKED_FILE.uri]);
  });

  test('downloads with the headers, then shares the file', async () => {
    await nativeFileSharer.shareRemoteFile({ ...PICKED_FILE, url: URL, headers: HEADERS });

    expect(File.downloadFileAsync).toHaveBeenCalledWith(URL, expect.anything(), {
      headers: HEADERS,
    });
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Lease\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });
});

describe('nativeFileUploader', () => {
  const request = { url: URL, headers: HEADERS, file: PICKED_FILE };

  test('sends the multipart field "file" under the picked name', async () => {
    await nativeFileUploader.uploadFile({ ...request, fields: { id: '1' } });

    expect(mockUpload).toHaveBeenCalledWith(
      expect.stringMatching(/\/Lease\.pdf$/),
      URL,
      expect.objectContaining({
        uploadType: 1,
        fieldName: 'file',
        headers: HEADERS,
        parameters: { id: '1' },
      }),
    );
  });

  test('replaces the brackets that Android rejects in a file URI', async () => {
    const file = { ...PICKED_FILE, fileName: 'Lease [final].pdf' };

    await nativeFileUploader.uploadFile({ ...request, file });

    expect(mockUpload.mock.calls[0][0]).toMatch(/\/Lease -final-\.pdf$/);
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    mockUpload.mockImplementationOnce((_uri, _url, options) =>
      options.onProgress({ bytesSent: 1, totalBytes: 4 }),
    );

    await nativeFileUploader.uploadFile({ ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('keeps only the picked file after a failure', async () => {
    mockUpload.mockRejectedValueOnce(new Error('Connection lost'));

    await expect(nativeFileUploader.uploadFile(request)).rejects.toThrow('Connection lost');

    expect([...mockContentsByUri.keys()]).toEqual([PICKED_FILE.uri]);
  });
});
