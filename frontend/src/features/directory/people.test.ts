import { createProfile } from '@/testing/createProfile';

import { getEmailUrl, getPhoneUrl, indexProfiles, searchProfiles } from './people';
import { pickChangedValues } from './profileForm';
import { buildTimeZoneOptions } from './timeZones';

const index = indexProfiles([
  createProfile({ name: 'Søren Łukasz', role: 'admin', officeId: 'office-2' }),
  createProfile({ name: 'Marián Kováč', title: 'Stager', team: 'Luxury', office: 'Cañon City' }),
  createProfile({ name: 'Élodie Marchand' }),
  createProfile({ name: 'Former Agent', active: false }),
]);

const findNames = (query: string, filters = {}) =>
  searchProfiles(index, query, filters).map(({ name }) => name);

test.each(['Marian', 'KOVÁČ', 'kovac mar', 'stager', 'luxury', 'canon'])(
  'offline search finds a person by %s',
  (query) => expect(findNames(query)).toEqual(['Marián Kováč']),
);

test('offline search spells out letters that have no decomposition', () => {
  expect(findNames('soren lukasz')).toEqual(['Søren Łukasz']);
});

test('offline search needs every word', () => {
  expect(findNames('marian residential')).toEqual([]);
});

test('an empty search lists active people in name order', () => {
  expect(findNames('')).toEqual(['Élodie Marchand', 'Marián Kováč', 'Søren Łukasz']);
});

test.each([{ officeId: 'office-2' }, { staffOnly: true }, { role: 'admin' }])(
  'offline search applies the filter %j',
  (filters) => expect(findNames('', filters)).toEqual(['Søren Łukasz']),
);

test('a phone link dials the extension after a pause', () => {
  expect(getPhoneUrl('+1 (512) 555-0100 ext. 12')).toBe('tel:+15125550100,12');
});

test('an email link cannot carry headers', () => {
  expect(getEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test('only changed form values are picked', () => {
  expect(pickChangedValues({ name: 'A', phone: null }, { name: 'A', phone: '1' })).toEqual({
    phone: null,
  });
});

test('time zone options list the current zone once, after the common ones', () => {
  const options = buildTimeZoneOptions('Europe/Lisbon', ['Asia/Tokyo', 'EST', 'Europe/Lisbon']);

  expect(options.slice(-3).map(({ label }) => label)).toEqual([
    'Hawaii time',
    'Lisbon time',
    'Tokyo time',
  ]);
});
