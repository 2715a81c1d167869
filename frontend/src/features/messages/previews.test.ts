import { buildExcerpt, formatListTime, formatPreview } from './previews';
import { createMessage, OWN_ID, PEER } from './testing/fixtures';

afterEach(() => jest.useRealTimers());

test('previews an own photo without text', () => {
  const message = createMessage(1, { senderId: OWN_ID, text: '', imageUrl: '/media/1' });

  expect(formatPreview(message, PEER.id)).toBe('You: Photo');
});

test.each([
  ['2027-01-12T09:04:00', '9:04 AM'],
  ['2027-01-11T23:59:00', 'Yesterday'],
  ['2027-01-06T09:00:00', 'Wed'],
  ['2027-01-05T09:00:00', 'Jan 5'],
])('formats %s as %s', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00:00') });

  expect(formatListTime(instant)).toBe(expected);
});

test('marks words by prefix, ignoring case and accents', () => {
  const segments = buildExcerpt('Meet at the Café, not the decaf cart', 'CAF');

  expect(segments.filter(({ isMatch }) => isMatch)).toEqual([{ text: 'Café', isMatch: true }]);
});

test('starts an excerpt three words before its first match', () => {
  const segments = buildExcerpt('one two three four five lockbox six', 'lockbox');

  expect(segments.map(({ text }) => text).join('')).toBe('…three four five lockbox six');
});
