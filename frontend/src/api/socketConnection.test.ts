import { EventEmitter } from 'node:events';

import { onlineManager, QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '@/testing/fakeServices';

import { configureApi } from './config';
import { CURRENT_PROFILE_QUERY_KEY, maintainConnection } from './socketConnection';

class FakeSocket extends EventEmitter {
  active = true;
  connected = false;
  connect = jest.fn(() => this);
  disconnect = jest.fn(() => this);
}

let socket: FakeSocket;
let queryClient: QueryClient;
let stopConnection: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  configureApi(createFakeServices());
  socket = new FakeSocket();
  queryClient = new QueryClient();
  queryClient.setQueryData(['posts'], []);
  queryClient.setQueryData(CURRENT_PROFILE_QUERY_KEY, {});
  stopConnection = maintainConnection(socket, queryClient);
  socket.connect.mockClear();
});

afterEach(() => stopConnection());

function closeFromServer() {
  socket.active = false;
  socket.emit('disconnect');
}

test('refetches queries on each connection', () => {
  socket.emit('connect');

  expect(queryClient.getQueryState(['posts'])?.isInvalidated).toBe(true);
});

test('rechecks the profile when the server closes the socket', () => {
  closeFromServer();

  expect(queryClient.getQueryState(CURRENT_PROFILE_QUERY_KEY)?.isInvalidated).toBe(true);
});

test('reconnects after the server closes the socket', () => {
  closeFromServer();

  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is stopped', () => {
  closeFromServer();

  stopConnection();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('skips the backoff when the network returns', () => {
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
