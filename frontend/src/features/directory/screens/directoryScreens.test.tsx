import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAccountStorageKey } from '@/api/accountStorage';
import { createProfile } from '@/testing/createProfile';
import { goOffline, renderScreen } from '@/testing/renderScreen';
import {
  createPage,
  failWithNetworkError,
  getRequests,
  neverReply,
  replyWithError,
  stubApi,
  type StubbedRequest,
} from '@/testing/stubApi';

import { DirectoryScreen } from './DirectoryScreen';
import { ProfileScreen } from './ProfileScreen';
import { UserScreen } from './UserScreen';
import { SavedDirectorySync } from '../components/SavedDirectorySync';

const marian = createProfile({ id: 'marian', name: 'Marián Kováč', phone: '(512) 555-0149' });
const zoe = createProfile({ id: 'zoe', name: 'Zoe Young' });
const ADMIN_VIEW = { profile: { role: 'admin' }, params: { id: marian.id } } as const;

beforeEach(() =>
  stubApi({
    'GET /offices': createPage([]),
    'GET /teams': createPage([]),
    'GET /profiles': ({ query }: StubbedRequest) =>
      query.cursor ? createPage([zoe]) : createPage([marian], 'next'),
    'GET /profiles/marian': marian,
  }),
);

async function renderSavedDirectory() {
  const view = renderScreen(
    <>
      <SavedDirectorySync />
      <DirectoryScreen />
    </>,
  );
  await waitFor(() => expect(view.queryClient.isFetching()).toBe(0));
  await screen.findByText(marian.name);
  return view;
}

async function searchForZoe() {
  fireEvent.changeText(screen.getByRole('searchbox'), 'ZOË');
  await waitFor(() => expect(screen.queryByText(marian.name)).not.toBeOnTheScreen());
}

test('searches every page of the saved directory while offline', async () => {
  await renderSavedDirectory();
  stubApi({ 'GET /profiles': failWithNetworkError });
  goOffline();

  await searchForZoe();

  expect(screen.getByText(zoe.name)).toBeOnTheScreen();
});

test('shows saved matches while the server is slow', async () => {
  await renderSavedDirectory();
  stubApi({ 'GET /profiles': neverReply });

  await searchForZoe();

  expect(screen.getByText(zoe.name)).toBeOnTheScreen();
});

test('does not download a recently saved directory again', async () => {
  const savedAtKey = getAccountStorageKey(createProfile().id, 'directory:saved-at');
  await AsyncStorage.setItem(savedAtKey, String(Date.now()));

  const { queryClient } = renderScreen(<SavedDirectorySync />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(getRequests('GET /profiles')).toEqual([]);
});

test('a reconnection does not read the saved directory again', async () => {
  const { queryClient } = await renderSavedDirectory();
  const savedDirectory = queryClient.getQueryData(['saved-directory']);

  await act(() => queryClient.invalidateQueries());

  expect(queryClient.getQueryData(['saved-directory'])).toBe(savedDirectory);
});

test('saves the own office when the brokerage exceeds the saved directory', async () => {
  const others = Array.from({ length: 5_000 }, (_, index) =>
    createProfile({ id: `other-${index}`, officeId: 'office-2' }),
  );
  stubApi({
    'GET /profiles': ({ query }: StubbedRequest) =>
      query.officeId ? createPage([zoe]) : createPage(others, 'next'),
  });

  const { queryClient } = renderScreen(<SavedDirectorySync />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  const firstChunkKey = getAccountStorageKey(createProfile().id, 'directory:0');
  expect(await AsyncStorage.getItem(firstChunkKey)).toContain(zoe.name);
});

test('staff find a deactivated person in the directory', async () => {
  stubApi({
    'GET /profiles': ({ query }: StubbedRequest) =>
      createPage(query.active === 'false' ? [{ ...zoe, active: false }] : [marian]),
  });
  renderScreen(<DirectoryScreen />, { profile: { role: 'staff' } });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Deactivated' }));

  expect(await screen.findByText(zoe.name)).toBeOnTheScreen();
});

test('agents have no filter for deactivated people', async () => {
  await renderSavedDirectory();

  expect(screen.queryByRole('checkbox', { name: 'Deactivated' })).toBeNull();
});

test('Message opens the conversation with that person', async () => {
  const { getPath } = renderScreen(<ProfileScreen />, { params: { id: marian.id } });

  fireEvent.press(await screen.findByRole('button', { name: 'Message' }));

  expect(getPath()).toBe('/conversations/with/marian');
});

test('a profile without a phone number has no Call button', async () => {
  stubApi({ 'GET /profiles/zoe': zoe });
  renderScreen(<ProfileScreen />, { params: { id: zoe.id } });

  await screen.findByRole('button', { name: 'Email' });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('a role change sends only the role', async () => {
  stubApi({ 'PATCH /profiles/marian': { ...marian, role: 'staff' } });
  renderScreen(<UserScreen />, ADMIN_VIEW);

  fireEvent.press(await screen.findByRole('radio', { name: 'Staff' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Changes saved');
  expect(getRequests('PATCH /profiles/marian')[0]?.body).toEqual({ role: 'staff' });
});

test('explains that the last admin cannot be deactivated', async () => {
  stubApi({ 'PATCH /profiles/marian': replyWithError(409, 'last_admin') });
  renderScreen(<UserScreen />, ADMIN_VIEW);

  fireEvent.press(await screen.findByRole('button', { name: 'Deactivate account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Deactivate' }));

  expect(await screen.findByText(/needs at least one active admin/)).toBeOnTheScreen();
});

test('reactivates a deactivated user', async () => {
  stubApi({
    'GET /profiles/marian': { ...marian, active: false },
    'PATCH /profiles/marian': marian,
  });
  renderScreen(<UserScreen />, ADMIN_VIEW);

  fireEvent.press(await screen.findByRole('button', { name: 'Reactivate account' }));

  await screen.findByText('Marián Kováč can sign in again');
  expect(getRequests('PATCH /profiles/marian')[0]?.body).toEqual({ active: true });
});
