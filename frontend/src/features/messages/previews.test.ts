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

test.each([
  ['one two three four five Café six', '…three four five Café six'],
  ['one two three four (café)', '…two three four (café)'],
  ['one two three café', 'one two three café'],
  ['Café one two three four cafe', 'Café one two three four cafe'],
  ['one two three four five decaf', 'one two three four five decaf'],
])('starts the excerpt of "%s" at most three words before the match', (text, expected) => {
  expect(buildExcerpt(text, 'CAF')).toBe(expected);
});
