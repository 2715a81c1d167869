import { createProfile } from '@/testing/createProfile';

import type { License } from '../queries';

export function createLicense(overrides: Partial<License> = {}): License {
  return {
    id: 'license-1',
    profile: createProfile(),
    kind: 'real_estate',
    title: 'TX real estate license',
    state: 'TX',
    insurer: null,
    number: '0012345',
    expiresOn: '2030-01-31',
    daysUntilExpiry: 400,
    status: 'valid',
    proofUrl: null,
    proofKind: null,
    revision: 3,
    verifiedAt: null,
    verifier: null,
    ...overrides,
  };
}
