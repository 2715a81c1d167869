import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createLicense } from '@/features/licenses/testing/createLicense';
import { createProfile } from '@/testing/createProfile';
import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, stubApi, type StubbedRequest } from '@/testing/stubApi';

import { ComplianceScreen } from './ComplianceScreen';
import { RecordScreen } from './RecordScreen';

const STAFF_VIEW = { profile: { id: 'staff', role: 'staff' } } as const;

function createHolder(values: Partial<Schemas['LicenseHolder']> = {}): Schemas['LicenseHolder'] {
  return { profile: createProfile(), licenses: [], missingKinds: [], ...values };
}

function stubRoster(reply: unknown) {
  stubApi({
    'GET /offices': createPage([]),
    'GET /teams': createPage([]),
    'GET /license-roster': reply,
    'GET /license-roster/counts': { expired: 0, expiring: 1, missing: 0, unverified: 1 },
  });
}

function stubRecord(holder: Schemas['LicenseHolder']) {
  stubApi({
    'GET /records/profile-1': holder,
    'GET /records/profile-1/courses': createPage([]),
    'GET /records/profile-1/confirmations': createPage([]),
  });
}

test('the roster marks an expiring license that is not verified', async () => {
  const license = createLicense({ status: 'expiring', daysUntilExpiry: 12 });
  stubRoster(createPage([createHolder({ licenses: [license] })]));

  renderScreen(<ComplianceScreen />, STAFF_VIEW);

  expect(await screen.findByText('TX · 12 days left')).toBeOnTheScreen();
  expect(screen.getByText('TX · Not verified')).toBeOnTheScreen();
});

test('a problem chip filters the roster', async () => {
  stubRoster(({ query }: StubbedRequest) => createPage(query.problem ? [] : [createHolder()]));
  renderScreen(<ComplianceScreen />, STAFF_VIEW);

  fireEvent.press(await screen.findByRole('radio', { name: 'Expired 0' }));

  await screen.findByText('Nothing has expired');
  expect(getRequests('GET /license-roster').at(-1)?.query.problem).toBe('expired');
});

test('a missing entry in the own record opens its form', async () => {
  stubRecord(createHolder({ missingKinds: ['insurance'] }));
  const { getPath } = renderScreen(<RecordScreen />, { params: { profileId: 'me' } });

  fireEvent.press(await screen.findByRole('button', { name: /^E&O insurance/ }));

  expect(getPath()).toBe('/licenses/new?kind=insurance');
});

test('staff cannot add an entry to the record of someone else', async () => {
  stubRecord(createHolder({ missingKinds: ['insurance'] }));
  renderScreen(<RecordScreen />, { ...STAFF_VIEW, params: { profileId: 'profile-1' } });

  await screen.findByText('Not recorded');

  expect(screen.queryByRole('button', { name: /^E&O insurance/ })).toBeNull();
});
