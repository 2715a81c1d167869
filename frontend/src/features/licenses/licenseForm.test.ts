import { createLicenseSchema } from './licenseForm';

test.each([
  ['insurance', true],
  ['real_estate', false],
] as const)('values of kind %s without a state are valid: %s', (kind, isValid) => {
  const values = {
    state: null,
    insurer: 'Harbor',
    number: '007',
    expiresOn: '2030-01-01',
    proofUrl: null,
  };

  expect(createLicenseSchema(kind).safeParse(values).success).toBe(isValid);
});
