import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useIsSignedIn } from '@/api/session';
import { renderScreen, TEST_TOKEN } from '@/testing/renderScreen';
import { stubApi } from '@/testing/stubApi';

import { MoreScreen } from './MoreScreen';

// The (app) layout unmounts its screens at sign-out in the same way.
function GuardedMoreScreen() {
  return useIsSignedIn() ? <MoreScreen /> : null;
}

test('shows the name and role of the signed-in user', () => {
  renderScreen(<MoreScreen />, { profile: { name: 'Dana Whitfield', role: 'agent' } });

  expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByText('Agent')).toBeOnTheScreen();
});

test('opens the profile form from the card', () => {
  const { getPath } = renderScreen(<MoreScreen />);

  fireEvent.press(screen.getByRole('button', { name: /edit profile$/ }));

  expect(getPath()).toBe('/settings/profile');
});

test('signs out after confirmation', async () => {
  stubApi({ 'POST /auth/sign-out': null });
  const { services } = renderScreen(<GuardedMoreScreen />);
  await services.tokenStorage.writeToken(TEST_TOKEN);

  fireEvent.press(screen.getByLabelText(/^Sign out,/));
  fireEvent.press(screen.getByLabelText('Sign out'));

  await waitFor(() => expect(services.tokenStorage.deleteToken).toHaveBeenCalled());
});

test('stays signed in when the confirmation is cancelled', async () => {
  const { services } = renderScreen(<GuardedMoreScreen />);
  await services.tokenStorage.writeToken(TEST_TOKEN);

  fireEvent.press(screen.getByLabelText(/^Sign out,/));
  await act(async () => fireEvent.press(screen.getByLabelText('Cancel')));

  expect(services.tokenStorage.deleteToken).not.toHaveBeenCalled();
});
