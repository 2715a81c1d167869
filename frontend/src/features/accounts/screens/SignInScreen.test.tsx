import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { useSessionStore } from '@/api/sessionStore';
import { createProfile } from '@/testing/createProfile';
import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { SignInScreen } from './SignInScreen';

function renderSignIn() {
  return renderScreen(<SignInScreen />, { profile: null });
}

function submitCredentials(email = 'jordan@example.com', password = 'correct horse') {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('stores the token of a successful sign-in', async () => {
  stubApi({ 'POST /auth/sign-in': { token: 'new-token', profile: createProfile() } });
  const { services } = renderSignIn();

  submitCredentials();

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('new-token');
});

test('trims the email but not the password', async () => {
  stubApi({ 'POST /auth/sign-in': replyWithError(401, 'invalid_credentials') });
  renderSignIn();

  submitCredentials(' jordan@example.com ', ' secret ');

  await screen.findByText('That email and password don’t match.');
  expect(getRequests('POST /auth/sign-in')[0]?.body).toMatchObject({
    email: 'jordan@example.com',
    password: ' secret ',
  });
});

test('names the empty fields without sending a request', async () => {
  renderSignIn();

  submitCredentials('', '');

  expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(getRequests('POST /auth/sign-in')).toHaveLength(0);
});

test('keeps the input after rejected credentials', async () => {
  stubApi({ 'POST /auth/sign-in': replyWithError(401, 'invalid_credentials') });
  renderSignIn();

  submitCredentials();

  await screen.findByText('That email and password don’t match.');
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('jordan@example.com');
});

test('tells a deactivated user that the account is disabled', async () => {
  stubApi({ 'POST /auth/sign-in': replyWithError(403, 'account_disabled') });
  renderSignIn();

  submitCredentials();

  expect(await screen.findByText('Account disabled')).toBeOnTheScreen();
});

test('explains why the previous session ended', () => {
  renderSignIn();

  act(() => useSessionStore.setState({ endError: new ApiError('unauthorized') }));

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('reveals the password on request', () => {
  renderSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('offers company sign-in when the server has it', async () => {
  stubApi({ 'GET /auth/options': { hasSso: true } });
  renderSignIn();

  expect(await screen.findByText('Continue with company sign-in')).toBeOnTheScreen();
});

test('hides company sign-in when the server lacks it', async () => {
  stubApi({ 'GET /auth/options': { hasSso: false } });
  const { queryClient } = renderSignIn();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByText('Continue with company sign-in')).toBeNull();
});
