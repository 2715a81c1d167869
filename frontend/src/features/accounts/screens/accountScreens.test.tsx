import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DevicesScreen } from './DevicesScreen';
import { ForgotPasswordScreen } from './EmailCodeScreens';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function reachPasswordStep() {
  stubApi({
    'POST /auth/codes': null,
    'POST /auth/verify-code': { isNewAccount: false, name: '' },
  });
  renderScreen(<ForgotPasswordScreen />, { profile: null, params: { email: 'j@example.com' } });
  await pressButton('Email me a code');
  await enterText('Code', ' 1234 5678 ');
  await pressButton('Continue');
  await enterText('New password', 'a new long password');
}

test('sends a pasted code without its spaces', async () => {
  await reachPasswordStep();

  expect(getRequests('POST /auth/verify-code')[0]?.body).toEqual({
    email: 'j@example.com',
    code: '12345678',
  });
});

test('offers a new code when the code expires at the last step', async () => {
  stubApi({ 'POST /auth/set-password': replyWithError(422, 'invalid_code') });
  await reachPasswordStep();

  await pressButton('Save and sign in');
  await pressButton('Get a new code');

  expect(screen.getByLabelText('Your work email')).toHaveDisplayValue('j@example.com');
});

test('shows a wrong current password beside its field', async () => {
  const fields = { currentPassword: 'That isn’t your current password.' };
  stubApi({ 'POST /auth/change-password': replyWithError(422, 'wrong_password', fields) });
  renderScreen(<ChangePasswordScreen />);

  await enterText('Current password', 'wrong');
  await enterText('New password', 'a new long password');
  await pressButton('Save password');

  expect(await screen.findByText(fields.currentPassword)).toBeOnTheScreen();
});

test('signs out another device after a confirmation', async () => {
  const instant = '2027-01-05T15:00:00Z';
  const tablet = { id: 'tablet', deviceName: 'iPad', createdAt: instant, lastSeenAt: instant };
  stubApi({
    'GET /auth/sessions': createPage([{ ...tablet, isCurrent: false }]),
    'DELETE /auth/sessions/tablet': null,
  });
  renderScreen(<DevicesScreen />);

  await pressButton('Sign out iPad');
  await pressButton('Sign out');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});
