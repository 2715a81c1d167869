import { fireEvent, screen } from '@testing-library/react-native';

import type { Profile } from '@/api/session';
import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { LicenseScreen } from './LicenseScreen';
import { createLicense } from '../testing/createLicense';

const VERIFICATION_ROUTE = 'PUT /licenses/license-1/verification';
const license = createLicense();

async function renderLicense(profile: Partial<Profile>) {
  stubApi({ 'GET /licenses/license-1': license });
  renderScreen(<LicenseScreen />, { profile, params: { id: license.id } });
  await screen.findByText(license.number);
}

test('a verification names the revision on screen', async () => {
  stubApi({ [VERIFICATION_ROUTE]: { ...license, verifiedAt: '2027-01-12T15:00:00Z' } });
  await renderLicense({ id: 'staff', role: 'staff' });

  fireEvent.press(screen.getByRole('button', { name: 'Mark as verified' }));

  await screen.findByText('Marked as verified');
  expect(getRequests(VERIFICATION_ROUTE)[0]?.body).toEqual({ revision: license.revision });
});

test('explains that the entry changed before the verification', async () => {
  stubApi({ [VERIFICATION_ROUTE]: replyWithError(409, 'license_changed') });
  await renderLicense({ id: 'staff', role: 'staff' });

  fireEvent.press(screen.getByRole('button', { name: 'Mark as verified' }));

  expect(await screen.findByText(/was just edited/)).toBeOnTheScreen();
});

test('staff are not offered to verify their own entry', async () => {
  await renderLicense({ id: license.profile.id, role: 'staff' });

  expect(screen.queryByRole('button', { name: 'Mark as verified' })).toBeNull();
});
